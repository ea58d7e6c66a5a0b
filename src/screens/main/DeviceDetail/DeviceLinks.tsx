import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, SectionHeading } from '../../../components/common';
import { useHomes } from '../../../hooks/useHomes';
import type { Device } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { formatCount } from '../../../utils/formatText';
import { formatNumber } from '../../../utils/numbers';

export function DeviceLinks({ device }: { device: Device }) {
  const navigation = useNavigation();
  const { id: deviceId, enabledAlarmCount, memberCount } = device;
  const isOwner = device.role === 'owner';
  const hasActivity = device.supportedCommands.length > 0;

  if (!isOwner && !hasActivity) {
    return null;
  }
  return (
    <RowGroup>
      {isOwner && device.metrics.length > 0 && (
        <ListRow
          icon="bell-ring-outline"
          title="Alarm limits"
          value={
            enabledAlarmCount > 0
              ? `${formatNumber(enabledAlarmCount)} on`
              : 'Off'
          }
          onPress={() => navigation.navigate('AlarmLimits', { deviceId })}
        />
      )}
      {isOwner && (
        <ListRow
          icon="account-plus-outline"
          title="Share"
          value={
            memberCount > 0 ? formatCount(memberCount, 'member') : 'Only you'
          }
          onPress={() => navigation.navigate('Share', { deviceId })}
        />
      )}
      {hasActivity && (
        <ListRow
          icon="history"
          title="Activity"
          onPress={() => navigation.navigate('Activity', { deviceId })}
        />
      )}
    </RowGroup>
  );
}

export function DeviceFacts({ device }: { device: Device }) {
  const home = useHomes().data?.find(({ id }) => id === device.homeId);
  return (
    <>
      <SectionHeading title="About" />
      <RowGroup>
        <ListRow title={DEVICE_KINDS[device.kind].label} value={device.model} />
        {device.room !== null && <ListRow title="Room" value={device.room} />}
        {home && <ListRow title="Home" value={home.name} />}
        {device.role === 'owner' ? (
          <ListRow title="Serial number" value={device.serial} />
        ) : (
          home && <ListRow title="Shared by" value={home.ownerName} />
        )}
      </RowGroup>
    </>
  );
}
