import {
  Notice,
  RowGroup,
  SectionHeading,
  ToggleRow,
  type IconName,
} from '../../../components/common';
import { useUserPreference } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import type { User } from '../../../types/api';

interface NotificationPreference {
  name: Extract<keyof User, `notify${string}`>;
  title: string;
  icon: IconName;
}

const PREFERENCES: NotificationPreference[] = [
  { name: 'notifyAlarm', title: 'Alarms', icon: 'alert-outline' },
  { name: 'notifyOffline', title: 'Offline devices', icon: 'wifi-off' },
  { name: 'notifyConsumable', title: 'Low filters', icon: 'air-filter' },
  { name: 'notifyOutdoor', title: 'Outdoor air', icon: 'weather-hazy' },
  { name: 'notifyInvite', title: 'Invitations', icon: 'account-plus-outline' },
];

function PreferenceRow({
  user,
  name,
  ...rowProps
}: NotificationPreference & { user: User }) {
  const isOnline = useIsOnline();
  const [isEnabled, saveIsEnabled] = useUserPreference(user, name);
  return (
    <ToggleRow
      {...rowProps}
      value={isEnabled}
      disabled={!isOnline}
      onChange={saveIsEnabled}
    />
  );
}

function PermissionHint() {
  const { status, requestPermission, openSystemSettings } =
    useNotificationPermission();

  if (status === 'denied') {
    return (
      <Notice
        tone="moderate"
        icon="bell-off-outline"
        message="Notifications are turned off for Airnook on this phone. You can still see everything in Alerts."
        action={{ label: 'Open settings', onPress: openSystemSettings }}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        tone="info"
        icon="bell-outline"
        message="Allow notifications to hear about an alarm as it happens."
        action={{ label: 'Allow notifications', onPress: requestPermission }}
      />
    );
  }
  return null;
}

export function NotificationSection({ user }: { user: User }) {
  return (
    <>
      <SectionHeading title="Notify me about" />
      <PermissionHint />
      <RowGroup>
        {PREFERENCES.map(preference => (
          <PreferenceRow key={preference.name} user={user} {...preference} />
        ))}
      </RowGroup>
    </>
  );
}
