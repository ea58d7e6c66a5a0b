import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconTile,
  QueryContent,
  Row,
  SegmentedControl,
  SkeletonBlock,
  Stack,
  Typography,
} from '../../../components/common';
import type { Metric } from '../../../types/api';
import type { Statistics, StatisticsRange } from '../../../types/statistics';
import { CHART_HEIGHT, LineChart } from './LineChart';
import { MetricValue } from './MetricValue';
import { RANGE_LABELS } from './selection';

interface ChartCardProps {
  query: UseQueryResult<Statistics>;
  metric: Metric;
  range: StatisticsRange;
  onRangeChange: (range: StatisticsRange) => void;
  devicePicker: ReactNode;
}

const RANGE_OPTIONS = Object.entries(RANGE_LABELS).map(([value, label]) => ({
  value: value as StatisticsRange,
  label,
}));

export function ChartCard({
  query,
  metric,
  range,
  onRangeChange,
  devicePicker,
}: ChartCardProps) {
  return (
    <Card>
      <Row justify="space-between" gap="sm">
        <View accessible style={styles.average}>
          <Typography variant="caption" color="secondary">
            Average, last {RANGE_LABELS[range]}
          </Typography>
          <MetricValue
            size="title"
            metric={metric}
            value={query.data?.average ?? null}
          />
        </View>
        {devicePicker}
      </Row>
      <QueryContent
        query={query}
        skeleton={<SkeletonBlock height={CHART_HEIGHT} radius="tile" />}
      >
        {statistics =>
          statistics.chartPoints.length > 0 ? (
            <LineChart statistics={statistics} range={range} />
          ) : (
            <Stack
              align="center"
              justify="center"
              gap="sm"
              style={styles.empty}
            >
              <IconTile icon="chart-line" tone="neutral" size={52} />
              <Typography variant="section" align="center">
                No data for this period
              </Typography>
              <Typography variant="caption" color="secondary" align="center">
                Try another period or another device.
              </Typography>
            </Stack>
          )
        }
      </QueryContent>
      <SegmentedControl
        label="Period"
        options={RANGE_OPTIONS}
        value={range}
        onChange={onRangeChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { maxWidth: '55%' },
  empty: { minHeight: CHART_HEIGHT },
});
