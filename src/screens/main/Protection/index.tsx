import { FlatList } from 'react-native';

import {
  CircleButton,
  EmptyState,
  QueryContent,
  Screen,
  SkeletonBlock,
  Stack,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { useDevices } from '../../../hooks/useDevices';
import { useSelectedHome } from '../../../hooks/useHomes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { TabProps } from '../../../routes/types';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { OutdoorAirLink } from './OutdoorAirLink';
import { ProtectionCard } from './ProtectionCard';
import { selectProtectionDevices } from './protectionPresentation';

const skeleton = (
  <>
    <SkeletonBlock height={310} radius="hero" />
    <SkeletonBlock height={66} />
  </>
);

export function ProtectionScreen({ navigation }: TabProps<'Protection'>) {
  const devicesQuery = useDevices();
  const home = useSelectedHome();
  const isOnline = useIsOnline();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(devicesQuery.refetch);

  const outdoorAirLink = home && <OutdoorAirLink home={home} />;
  const addAction = {
    icon: 'plus',
    disabled: !isOnline,
    onPress: () => navigation.navigate('AddDevice'),
  } as const;

  const emptyContent = (
    <QueryContent query={devicesQuery} skeleton={skeleton}>
      {() => (
        <>
          {outdoorAirLink}
          <EmptyState
            icon={DEVICE_KINDS.protection.icon}
            orbitIcons={['battery-70', 'fan', 'air-filter']}
            title="No protection device added"
            message="Add a powered mask to check its battery and filter, and to set its fan."
            action={{ ...addAction, label: 'Add device' }}
          />
        </>
      )}
    </QueryContent>
  );

  return (
    <Screen
      testID="protection-screen"
      title="Protection"
      scrollable={false}
      action={<CircleButton {...addAction} label="Add protection device" />}
    >
      <FlatList
        data={selectProtectionDevices(devicesQuery.data ?? [])}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListEmptyComponent={emptyContent}
        renderItem={({ item: device, index }) => (
          <Stack>
            <ProtectionCard device={device} isFeatured={index === 0} />
            {index === 0 && outdoorAirLink}
          </Stack>
        )}
      />
    </Screen>
  );
}
