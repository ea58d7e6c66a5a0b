import { useState } from 'react';

import {
  CircleButton,
  EmptyState,
  PillSelector,
  QueryContent,
  Row,
  Screen,
  SkeletonBlock,
} from '../../../components/common';
import { useDevices } from '../../../hooks/useDevices';
import { useSelectedHome } from '../../../hooks/useHomes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useExportReadings, useStatistics } from '../../../hooks/useStatistics';
import type { TabProps } from '../../../routes/types';
import type { StatisticsRange } from '../../../types/statistics';
import { METRICS } from '../../../utils/metrics';
import { ChartCard } from './ChartCard';
import { DevicePicker } from './DevicePicker';
import { Figures } from './Figures';
import { resolveSelection } from './selection';

const figuresSkeleton = (
  <>
    <Row gap="sm">
      <SkeletonBlock grow height={72} />
      <SkeletonBlock grow height={72} />
      <SkeletonBlock grow height={72} />
    </Row>
    <SkeletonBlock height={114} />
  </>
);

const screenSkeleton = (
  <>
    <SkeletonBlock height={372} />
    {figuresSkeleton}
  </>
);

/** The device and the metric are route params, so other screens can set them. */
export function StatisticsScreen({
  navigation,
  route,
}: TabProps<'Statistics'>) {
  const isOnline = useIsOnline();
  const devicesQuery = useDevices();
  const { metrics, metric, devices, device } = resolveSelection(
    devicesQuery.data ?? [],
    useSelectedHome()?.id,
    route.params,
  );
  const [range, setRange] = useState<StatisticsRange>('24h');
  const statisticsQuery = useStatistics(device?.id, metric, range);
  const exportReadings = useExportReadings();
  const statistics = statisticsQuery.data;
  const hasReadings = statistics && statistics.chartPoints.length > 0;

  const refetchAll = () =>
    Promise.all([devicesQuery.refetch(), device && statisticsQuery.refetch()]);

  return (
    <Screen
      testID="statistics-screen"
      title="Statistics"
      onRefresh={refetchAll}
      action={
        device && (
          <CircleButton
            icon="tray-arrow-up"
            label="Export readings"
            loading={exportReadings.isPending}
            disabled={!isOnline || !hasReadings}
            onPress={() =>
              statistics &&
              exportReadings.mutate({
                device,
                startsAt: statistics.startsAt,
                endsAt: statistics.endsAt,
              })
            }
          />
        )
      }
      header={
        <PillSelector
          label="Category"
          options={metrics.map(value => ({
            value,
            label: METRICS[value].label,
          }))}
          value={metric}
          onChange={value => navigation.setParams({ metric: value })}
        />
      }
    >
      <QueryContent query={devicesQuery} skeleton={screenSkeleton}>
        {() =>
          device ? (
            <ChartCard
              query={statisticsQuery}
              metric={metric}
              range={range}
              onRangeChange={setRange}
              devicePicker={
                <DevicePicker
                  devices={devices}
                  device={device}
                  onSelect={deviceId =>
                    navigation.setParams({ deviceId, metric })
                  }
                />
              }
            />
          ) : (
            <EmptyState
              icon="chart-line"
              title="No data for this period"
              message={`${METRICS[metric].label} shows here once you add a device that measures it.`}
              action={{
                label: 'Add device',
                icon: 'plus',
                disabled: !isOnline,
                onPress: () => navigation.navigate('AddDevice'),
              }}
            />
          )
        }
      </QueryContent>
      {statisticsQuery.isLoading && figuresSkeleton}
      {hasReadings && <Figures statistics={statistics} />}
    </Screen>
  );
}
