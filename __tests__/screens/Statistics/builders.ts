import type { ChartPoint, Statistics } from '../../../src/types/statistics';
import { PM25_DEFINITION } from '../../support/builders';

const START_TIME = Date.parse('2027-01-09T00:00:00Z');

export function buildPoint(
  hour: number,
  value: number,
  startsSegment = false,
): ChartPoint {
  const at = new Date(START_TIME + hour * 3_600_000).toISOString();
  return { at, value, level: 'good', startsSegment };
}

export function buildStatistics(fields: Partial<Statistics> = {}): Statistics {
  return {
    metric: 'pm25',
    startsAt: '2027-01-09T00:00:00Z',
    endsAt: '2027-01-10T00:00:00Z',
    bands: PM25_DEFINITION.bands,
    min: 9,
    max: 84,
    average: 21,
    goodPercent: 82,
    moderatePercent: 14,
    poorPercent: 4,
    coveragePercent: 93.75,
    missingSeconds: 5400,
    chartPoints: [
      buildPoint(0, 9, true),
      buildPoint(12, 84),
      buildPoint(24, 15),
    ],
    ...fields,
  };
}
