import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { ApiError } from '../networking/ApiError';
import { fetchServerInfo } from '../networking/server';
import { useSessionStore } from '../store/sessionStore';
import { updateSettings, useSettingsStore } from '../store/settingsStore';

/** Null if the build has no default address and the user has entered none. */
export function useServerUrl(): string | null {
  const serverAddress = useSettingsStore(settings => settings.serverAddress);
  const defaultUrl = useSessionStore(session => session.defaultServerUrl);
  return serverAddress ?? defaultUrl;
}

export function useServerInfo() {
  const serverUrl = useServerUrl();
  return useQuery({
    queryKey: ['server', serverUrl],
    queryFn: serverUrl ? () => fetchServerInfo(serverUrl) : skipToken,
  });
}

async function changeServer(serverUrl: string): Promise<void> {
  const server = await fetchServerInfo(serverUrl).catch(() => undefined);
  if (server?.product !== 'airnook') {
    const message =
      'No Airnook server answers there. Check the address and your connection.';
    const fieldErrors = { address: message };
    throw new ApiError(null, {
      code: 'server_not_found',
      message,
      fieldErrors,
    });
  }
  const { defaultServerUrl } = useSessionStore.getState();
  updateSettings({
    serverAddress: serverUrl === defaultServerUrl ? null : serverUrl,
  });
}

/** Saves an address if an Airnook server answers there. For use while signed out. */
export function useChangeServer() {
  return useMutation({ mutationFn: changeServer });
}
