import {
  ListRow,
  RowGroup,
  SectionHeading,
  showToast,
  Spinner,
  ToggleRow,
} from '../../../components/common';
import { useSendTestNotification } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useServerInfo } from '../../../hooks/useServerInfo';
import { useServices } from '../../../services';
import { updateSettings, useSettingsStore } from '../../../store/settingsStore';

/** How notifications reach this phone, and a way to try it. */
export function DeliverySection() {
  const isOnline = useIsOnline();
  const { backgroundConnection } = useServices();
  const { data: serverInfo } = useServerInfo();
  const { status, requestPermission } = useNotificationPermission();
  const staysConnected = useSettingsStore(settings => settings.staysConnected);
  const testNotification = useSendTestNotification();

  async function ensurePermission(): Promise<boolean> {
    const isGranted =
      status === 'granted' || (await requestPermission()) === 'granted';
    if (!isGranted) {
      showToast({
        tone: 'moderate',
        title: 'Notifications are turned off',
        message: 'Allow them for Airnook in your phone’s settings first.',
      });
    }
    return isGranted;
  }

  async function setStaysConnected(isEnabled: boolean): Promise<void> {
    updateSettings({ staysConnected: isEnabled && (await ensurePermission()) });
  }

  async function sendTestNotification(): Promise<void> {
    if (await ensurePermission()) {
      testNotification.mutate();
    }
  }

  return (
    <>
      <SectionHeading title="Notifications on this phone" />
      <RowGroup>
        {backgroundConnection.isSupported ? (
          <ToggleRow
            icon="access-point"
            title="Stay connected"
            subtitle="Get alarms while Airnook is closed. Uses a little more battery."
            value={staysConnected}
            onChange={setStaysConnected}
          />
        ) : (
          <ListRow
            icon="information-outline"
            title="Only while Airnook is open"
            subtitle="An iPhone gets no notifications from a closed Airnook. What you missed arrives when you open it."
          />
        )}
        {serverInfo && (
          <ListRow
            icon={
              serverInfo.mailEnabled ? 'email-outline' : 'email-off-outline'
            }
            title="Missed alarms by e-mail"
            subtitle={
              serverInfo.mailEnabled
                ? 'While Alarms is on, we e-mail you any alarm that doesn’t reach a phone.'
                : 'Not available, because this server has no mail set up.'
            }
          />
        )}
        <ListRow
          icon="bell-ring-outline"
          title="Send test notification"
          indicator={null}
          busy={testNotification.isPending}
          trailing={testNotification.isPending && <Spinner />}
          disabled={!isOnline}
          onPress={sendTestNotification}
        />
      </RowGroup>
    </>
  );
}
