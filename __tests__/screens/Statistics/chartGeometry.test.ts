import { buildChartGeometry } from '../../../src/screens/main/Statistics/chartGeometry';
import { buildTimeTicks } from '../../../src/screens/main/Statistics/timeTicks';
import type { Statistics } from '../../../src/types/statistics';
import { formatClockTime } from '../../../src/utils/dates';
import { TEMPERATURE_DEFINITION } from '../../support/builders';
import { buildPoint, buildStatistics } from './builders';

const buildGeometry = (fields: Partial<Statistics> = {}) =>
  buildChartGeometry(buildStatistics(fields), { width: 240, height: 100 });

describe('buildChartGeometry', () => {
  test('places points by their time within the range', () => {
    expect(buildGeometry().points.map(({ x }) => x)).toEqual([0, 120, 240]);
  });

  test('breaks the line at the start of a segment', () => {
    const { linePath } = buildGeometry({
      chartPoints: [
        buildPoint(0, 10, true),
        buildPoint(6, 10),
        buildPoint(18, 10, true),
        buildPoint(24, 10),
      ],
    });

    expect(linePath.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  });

  test('makes a dot of an isolated reading', () => {
    const { isolatedPoints } = buildGeometry({
      chartPoints: [
        buildPoint(0, 10, true),
        buildPoint(6, 10),
        buildPoint(18, 30, true),
      ],
    });

    expect(isolatedPoints).toMatchObject([{ value: 30 }]);
  });

  test('shows the band limits that the data reaches', () => {
    expect(buildGeometry().limits.map(({ value }) => value)).toEqual([35, 75]);
  });

  test('shows the Good limit above data that stays below it', () => {
    const { limits } = buildGeometry({ chartPoints: [buildPoint(1, 4, true)] });

    expect(limits.map(({ value }) => value)).toEqual([35]);
  });

  test('has zones on both sides of the Good band for temperature', () => {
    const { zones } = buildGeometry({
      bands: TEMPERATURE_DEFINITION.bands,
      chartPoints: [buildPoint(0, -5, true), buildPoint(1, 30)],
    });

    expect(zones.map(({ level }) => level)).toEqual([
      'poor',
      'moderate',
      'good',
      'moderate',
      'poor',
    ]);
  });

  test('has no zones for a metric without levels', () => {
    expect(buildGeometry({ bands: null }).zones).toEqual([]);
  });

  test('puts constant zeros on the baseline', () => {
    const { points } = buildGeometry({
      bands: null,
      chartPoints: [buildPoint(0, 0, true), buildPoint(1, 0)],
    });

    expect(points.map(({ y }) => y)).toEqual([100, 100]);
  });

  test('omits a value label that would overlap a band limit', () => {
    const { valueTicks } = buildGeometry({
      chartPoints: [buildPoint(1, 76, true)],
    });

    expect(valueTicks.map(({ value }) => value)).toEqual([35, 75, 0]);
  });
});

describe('buildTimeTicks', () => {
  const day = {
    startsAt: new Date(2027, 0, 9, 9, 41).toISOString(),
    endsAt: new Date(2027, 0, 10, 9, 41).toISOString(),
  };
  const getLabels = (width: number) =>
    buildTimeTicks(day, '24h', width).map(({ label }) => label);

  test('labels every sixth local hour of a day', () => {
    expect(getLabels(290)).toEqual(
      ['12:00', '18:00', '00:00', '06:00'].map(formatClockTime),
    );
  });

  test('uses fewer labels on a narrow plot', () => {
    expect(getLabels(220)).toEqual(
      ['16:00', '00:00', '08:00'].map(formatClockTime),
    );
  });
});
