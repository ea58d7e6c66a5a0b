import type { Level, TemperatureUnit } from '../../../types/api';
import type { Statistics, StatisticsRange } from '../../../types/statistics';
import { formatDateTime, formatDuration } from '../../../utils/dates';
import { formatMeasurement, METRICS } from '../../../utils/metrics';
import { formatPercent } from '../../../utils/numbers';
import { findPeakPoint } from './chartGeometry';

const SPOKEN_RANGES: Record<StatisticsRange, string> = {
  '24h': '24 hours',
  '7d': '7 days',
  '30d': '30 days',
};

/** The share of the covered time in each level; null for a metric without levels. */
export function getLevelShares(
  statistics: Statistics,
): Record<Level, number> | null {
  return statistics.goodPercent === null
    ? null
    : {
        good: statistics.goodPercent,
        moderate: statistics.moderatePercent ?? 0,
        poor: statistics.poorPercent ?? 0,
      };
}

/**
 * Whole percentages that sum to 100. Good is rounded by itself, never up to
 * 100, and the other two levels divide the remainder.
 */
export function formatLevelShares(
  shares: Record<Level, number>,
): Record<Level, string> {
  const good = shares.good < 100 ? Math.min(Math.round(shares.good), 99) : 100;
  const poorFraction = shares.poor / (shares.moderate + shares.poor || 1);
  const poor = Math.round((100 - good) * poorFraction);
  const formatShare = (level: Level, percent: number) =>
    percent === 0 && shares[level] > 0
      ? `<${formatPercent(1)}`
      : formatPercent(percent);
  return {
    good: formatShare('good', good),
    moderate: formatShare('moderate', 100 - good - poor),
    poor: formatShare('poor', poor),
  };
}

/** Null if less than a minute is missing. */
export function describeMissingTime({
  missingSeconds,
}: Statistics): string | null {
  const duration = formatDuration(missingSeconds * 1000);
  return duration && `No data for ${duration}`;
}

/** The chart's text for screen readers. `statistics` has at least one point. */
export function describeChart(
  statistics: Statistics,
  range: StatisticsRange,
  unit: TemperatureUnit,
): string {
  const { metric, min, average, chartPoints } = statistics;
  const formatValue = (value: number) => formatMeasurement(metric, value, unit);
  const peak = findPeakPoint(chartPoints);
  const latest = chartPoints[chartPoints.length - 1];
  return [
    `${METRICS[metric].label} chart for the last ${SPOKEN_RANGES[range]}`,
    average !== null && `Average ${formatValue(average)}`,
    min !== null && `Lowest ${formatValue(min)}`,
    `Highest ${formatValue(peak.value)}, on ${formatDateTime(peak.at)}`,
    `Latest ${formatValue(latest.value)}`,
    describeMissingTime(statistics),
  ]
    .filter(Boolean)
    .join('. ');
}
