import { CommonActions, type Route } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../components/common';
import { subscribeToDeviceRemovals } from '../store/deviceCache';
import type { MainStackProps } from './types';

function isDeviceRoute({ params }: Route<string>, deviceId: string): boolean {
  return (
    params !== undefined && 'deviceId' in params && params.deviceId === deviceId
  );
}

/** Closes the screens of a device when the user loses access to it. */
export function useDeviceRemovalNavigation(
  navigation: MainStackProps<'Tabs'>['navigation'],
): void {
  useEffect(
    () =>
      subscribeToDeviceRemovals(deviceId => {
        const state = navigation.getState();
        const firstIndex = state.routes.findIndex(route =>
          isDeviceRoute(route, deviceId),
        );
        if (firstIndex === -1) {
          return;
        }
        const routes = state.routes.slice(0, firstIndex);
        navigation.dispatch(
          CommonActions.reset({ ...state, routes, index: firstIndex - 1 }),
        );
        showToast({
          tone: 'info',
          title: 'This device is no longer available',
        });
      }),
    [navigation],
  );
}
