import {
  Notice,
  QueryContent,
  Screen,
  SkeletonBlock,
} from '../../../components/common';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDevice } from '../../../hooks/useDevices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MainStackProps } from '../../../routes/types';
import type { Device } from '../../../types/api';
import { sortByRemainingLife } from '../../../utils/consumables';
import { ConsumableSummaryCard } from '../Consumables/ConsumableSummaryCard';
import { ControlsCard } from './ControlsCard';
import { DeviceFacts, DeviceLinks } from './DeviceLinks';
import { DeviceMenu } from './DeviceMenu';
import { describeConnection } from './deviceText';
import { ReadingsCard } from './ReadingsCard';

function DeviceContent({ device }: { device: Device }) {
  const hasControls = device.supportedCommands.length > 0;
  return (
    <>
      <ReadingsCard device={device} />
      {!device.online && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          message={
            hasControls
              ? 'This device is offline. Check its power and connection; the controls return with it.'
              : 'This device is offline. Check its power and connection.'
          }
        />
      )}
      {hasControls && <ControlsCard device={device} />}
      {sortByRemainingLife(device.consumables).map(consumable => (
        <ConsumableSummaryCard
          key={consumable.id}
          deviceId={device.id}
          consumable={consumable}
        />
      ))}
      <DeviceLinks device={device} />
      <DeviceFacts device={device} />
    </>
  );
}

export function DeviceDetailScreen({
  navigation,
  route,
}: MainStackProps<'DeviceDetail'>) {
  const query = useDevice(route.params.deviceId);
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const device = query.data;

  return (
    <Screen
      testID="device-screen"
      title={device?.name ?? 'Device'}
      subtitle={device && describeConnection(device, isOnline, now)}
      action={device && <DeviceMenu device={device} />}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={280} radius="hero" />
            <SkeletonBlock height={220} />
            <SkeletonBlock height={76} />
          </>
        }
      >
        {data => <DeviceContent device={data} />}
      </QueryContent>
    </Screen>
  );
}
