import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type AuthorizationResult,
  type GeoPosition,
} from 'react-native-geolocation-service';

import type { LocationProvider } from '../types';

const TIMEOUT_MS = 15_000;
const MAXIMUM_AGE_MS = 5 * 60_000;

async function requestAuthorization(): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') {
    return Geolocation.requestAuthorization('whenInUse');
  }
  // An approximate position is enough for a weather forecast.
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
}

function getCurrentPosition(): Promise<GeoPosition> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      accuracy: { android: 'balanced', ios: 'hundredMeters' },
      timeout: TIMEOUT_MS,
      maximumAge: MAXIMUM_AGE_MS,
    });
  });
}

export const locationProvider: LocationProvider = {
  async getCurrentLocation() {
    try {
      const authorization = await requestAuthorization();
      if (authorization === 'disabled') {
        return { status: 'unavailable' };
      }
      if (authorization !== 'granted') {
        return { status: 'denied' };
      }
      const { latitude, longitude } = (await getCurrentPosition()).coords;
      return { status: 'available', latitude, longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
