import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, ScrollView, useWindowDimensions } from 'react-native';

import {
  EmptyState,
  QueryContent,
  Row,
  SectionHeading,
  Stack,
  useRefreshControl,
  useScreenContentStyle,
} from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useOverview } from '../../../hooks/useOverview';
import type { Home, Overview } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { formatCount } from '../../../utils/formatText';
import { ScenarioStrip } from '../Scenarios/ScenarioStrip';
import { OutdoorCard } from '../Weather/OutdoorCard';
import { DeviceCard } from './DeviceCard';
import { buildDeviceRows, type DeviceRow } from './deviceRows';
import { HomeSkeleton } from './HomeSkeleton';
import { SummaryCard } from './SummaryCard';

// The window width, divided by the font scale, that two cards need.
const MIN_WIDTH_FOR_TWO_COLUMNS = 290;

function NoDevices() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { purifier, humidifier, sensor, protection } = DEVICE_KINDS;
  return (
    <EmptyState
      icon={purifier.icon}
      orbitIcons={[humidifier.icon, sensor.icon, protection.icon]}
      title="No devices yet"
      message="Add a purifier, sensor or humidifier to see the air in your home."
      action={{
        label: 'Add device',
        icon: 'plus',
        disabled: !isOnline,
        onPress: () => navigation.navigate('AddDevice'),
      }}
    />
  );
}

/** Asks for the permission once there is a device that can raise an alarm. */
function useNotificationPrompt(hasDevices: boolean): void {
  const { status, requestPermission } = useNotificationPermission();
  useEffect(() => {
    if (hasDevices && status === 'undetermined') {
      requestPermission();
    }
  }, [hasDevices, status, requestPermission]);
}

export function HomeOverview({ home }: { home: Home }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS ? 2 : 1;
  const query = useOverview(
    home.id,
    useCallback(
      (overview: Overview) => ({
        rows: buildDeviceRows(overview, columnCount),
        scenarios: overview.scenarios,
      }),
      [columnCount],
    ),
  );
  const { rows = [], scenarios = [] } = query.data ?? {};
  const listRef = useRef<FlatList<DeviceRow>>(null);
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(query.refetch);

  useScrollToTop(listRef);
  useNotificationPrompt(rows.length > 0);

  function renderRow({ item: row }: { item: DeviceRow }) {
    if (row.type === 'heading') {
      const detail = formatCount(row.deviceCount, 'device');
      return (
        <SectionHeading variant="section" title={row.title} detail={detail} />
      );
    }
    return (
      <Row align="stretch">
        {row.deviceIds.map(deviceId => (
          <DeviceCard key={deviceId} homeId={home.id} deviceId={deviceId} />
        ))}
        {row.deviceIds.length < columnCount && <Stack grow />}
      </Row>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
      >
        <QueryContent query={query} skeleton={<HomeSkeleton />}>
          {() => (
            <>
              <OutdoorCard home={home} />
              <NoDevices />
            </>
          )}
        </QueryContent>
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Stack>
          <OutdoorCard home={home} />
          <SummaryCard homeId={home.id} />
          <ScenarioStrip scenarios={scenarios} />
        </Stack>
      }
    />
  );
}
