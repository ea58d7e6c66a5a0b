import { useEffect } from 'react';

import { useMarkAlertRead } from '../hooks/useAlerts';
import { useServices, type PushNotification } from '../services';
import type { MainStackProps } from './types';

/** A press on a notification marks its alert read and opens its subject. */
export function useNotificationNavigation(
  navigation: MainStackProps<'Tabs'>['navigation'],
): void {
  const { pushGateway } = useServices();
  const { mutate: markAlertRead } = useMarkAlertRead();

  useEffect(() => {
    function handlePress({ type, alertId, deviceId }: PushNotification): void {
      if (alertId === null) {
        return;
      }
      markAlertRead(alertId);
      // An invitee has no access to the device before accepting.
      if (deviceId !== null && type !== 'invite') {
        navigation.navigate('DeviceDetail', { deviceId }, { pop: true });
      } else {
        navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
      }
    }

    pushGateway
      .getInitialNotification()
      .then(notification => notification && handlePress(notification));
    return pushGateway.subscribeToPresses(handlePress);
  }, [markAlertRead, navigation, pushGateway]);
}
