import dayjs from 'dayjs';

import type { Statistics, StatisticsRange } from '../../../types/statistics';
import {
  DAY_MS,
  formatDayAndMonth,
  formatTime,
  formatWeekday,
  HOUR_MS,
} from '../../../utils/dates';

interface TimeTick {
  x: number;
  label: string;
}

interface TickFormat {
  unit: 'hour' | 'day';
  /** Units between two ticks; the first step that leaves `labelWidth` is used. */
  steps: number[];
  labelWidth: number;
  formatLabel: (time: dayjs.Dayjs) => string;
}

const UNIT_DURATIONS_MS = { hour: HOUR_MS, day: DAY_MS };

const TICK_FORMATS: Record<StatisticsRange, TickFormat> = {
  '24h': {
    unit: 'hour',
    steps: [6, 8, 12],
    labelWidth: 64,
    formatLabel: time => formatTime(time.valueOf()),
  },
  '7d': {
    unit: 'day',
    steps: [1, 2],
    labelWidth: 36,
    formatLabel: time => formatWeekday(time.day() || 7),
  },
  '30d': {
    unit: 'day',
    steps: [7, 10, 14],
    labelWidth: 54,
    formatLabel: time => formatDayAndMonth(time.valueOf()),
  },
};

// A centred label closer than this to the right edge would leave the card.
const EDGE_MARGIN = 14;
const NOON_HOUR = 12;

/** Ticks at whole local hours or at noon, counted back from the end of the range. */
export function buildTimeTicks(
  { startsAt, endsAt }: Pick<Statistics, 'startsAt' | 'endsAt'>,
  range: StatisticsRange,
  width: number,
): TimeTick[] {
  const { unit, steps, labelWidth, formatLabel } = TICK_FORMATS[range];
  const start = dayjs(startsAt);
  const end = dayjs(endsAt);
  const widthPerMs = width / end.diff(start);
  const step =
    steps.find(
      candidate =>
        candidate * UNIT_DURATIONS_MS[unit] * widthPerMs >= labelWidth,
    ) ?? steps[steps.length - 1];

  const ticks: TimeTick[] = [];
  const lastHour =
    unit === 'hour' ? end.hour() - (end.hour() % step) : NOON_HOUR;
  let time = end.startOf('day').hour(lastHour);
  for (; time.isAfter(start); time = time.subtract(step, unit)) {
    ticks.unshift({
      x: time.diff(start) * widthPerMs,
      label: formatLabel(time),
    });
  }
  return ticks.filter(({ x }) => x <= width - EDGE_MARGIN);
}
