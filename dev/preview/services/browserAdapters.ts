import type {
  FileSharer,
  LocationProvider,
  NetworkMonitor,
} from '../../../src/services';

const LOCATION_TIMEOUT_MS = 15_000;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('online', reportState, { signal });
    window.addEventListener('offline', reportState, { signal });
    reportState();
    return () => subscription.abort();
  },
};

export const locationProvider: LocationProvider = {
  getCurrentLocation: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'available', latitude, longitude }),
        ({ code, PERMISSION_DENIED }) =>
          resolve({
            status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        { timeout: LOCATION_TIMEOUT_MS },
      );
    }),
};

/** Saves the file as a browser download in place of the share sheet. */
export const fileSharer: FileSharer = {
  async downloadAndShare({ url, headers, fileName }) {
    let response: Response;
    let body: Blob;
    try {
      response = await fetch(url, { headers });
      body = await response.blob();
    } catch {
      return { status: 'unreachable' };
    }
    if (!response.ok) {
      return {
        status: 'refused',
        httpStatus: response.status,
        responseBody: await body.text(),
      };
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(body);
    link.download = fileName;
    link.click();
    return { status: 'shared' };
  },
};
