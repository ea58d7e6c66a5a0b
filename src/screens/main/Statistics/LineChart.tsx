import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../../components/common';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { spacing } from '../../../theme';
import type {
  ChartPoint,
  Statistics,
  StatisticsRange,
} from '../../../types/statistics';
import { formatDateTime, formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';
import { formatMeasurement, formatMetricValue } from '../../../utils/metrics';
import { ChartCursor, TOOLTIP_HEIGHT } from './ChartCursor';
import { buildChartGeometry } from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import { describeChart } from './statisticsPresentation';
import { buildTimeTicks } from './timeTicks';

interface LineChartProps {
  /** Has at least one chart point. */
  statistics: Statistics;
  range: StatisticsRange;
}

const PLOT_HEIGHT = 156;
const TIME_AXIS_HEIGHT = 24;
const VALUE_AXIS_WIDTH = 36;
const TIME_LABEL_WIDTH = 80;

export const CHART_HEIGHT = TOOLTIP_HEIGHT + PLOT_HEIGHT + TIME_AXIS_HEIGHT;

export function LineChart({ statistics, range }: LineChartProps) {
  const unit = useTemperatureUnit();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(statistics, range, unit)}
      style={styles.chart}
    >
      <View
        testID="chart-plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <ChartLayers {...{ statistics, range, width }} />}
      </View>
    </View>
  );
}

function ChartLayers({
  statistics,
  range,
  width,
}: LineChartProps & { width: number }) {
  const unit = useTemperatureUnit();
  const { metric } = statistics;
  const geometry = useMemo(
    () => buildChartGeometry(statistics, { width, height: PLOT_HEIGHT }),
    [statistics, width],
  );

  const formatPoint = ({ value, at }: ChartPoint) =>
    joinDetails(
      formatMeasurement(metric, value, unit),
      range === '24h' ? formatTime(at) : formatDateTime(at),
    );

  return (
    <>
      <ChartPlot geometry={geometry} />
      {geometry.valueTicks.map(({ value, y }) => (
        <View key={value} style={[styles.valueLabel, { top: y }]}>
          <Typography variant="axis" color="secondary" numberOfLines={1}>
            {formatMetricValue(metric, value, unit)}
          </Typography>
        </View>
      ))}
      {buildTimeTicks(statistics, range, width).map(({ x, label }) => (
        <View key={x} style={[styles.timeLabel, { left: x }]}>
          <Typography variant="axis" color="secondary" numberOfLines={1}>
            {label}
          </Typography>
        </View>
      ))}
      <ChartCursor geometry={geometry} formatPoint={formatPoint} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    paddingTop: TOOLTIP_HEIGHT,
    paddingBottom: TIME_AXIS_HEIGHT,
    paddingLeft: VALUE_AXIS_WIDTH,
  },
  plot: { height: PLOT_HEIGHT },
  valueLabel: {
    position: 'absolute',
    left: -VALUE_AXIS_WIDTH - spacing.md,
    width: VALUE_AXIS_WIDTH + spacing.xs,
    marginTop: -spacing.sm,
    alignItems: 'flex-end',
  },
  timeLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + spacing.sm,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
});
