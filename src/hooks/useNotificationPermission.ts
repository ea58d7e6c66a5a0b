import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import { useServices, type PermissionStatus } from '../services';

const usePermissionStore = create<{ status?: PermissionStatus }>(() => ({}));

function setStatus(status: PermissionStatus): PermissionStatus {
  usePermissionStore.setState({ status });
  return status;
}

/** `status` is undefined until read, and is read again in each foreground. */
export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const status = usePermissionStore(permission => permission.status);

  useEffect(() => {
    const refreshStatus = () =>
      pushGateway.getPermissionStatus().then(setStatus);
    refreshStatus();
    return focusManager.subscribe(refreshStatus);
  }, [pushGateway]);

  const requestPermission = useCallback(
    () => pushGateway.requestPermission().then(setStatus),
    [pushGateway],
  );

  return {
    status,
    requestPermission,
    openSystemSettings: () => pushGateway.openSystemSettings(),
  };
}
