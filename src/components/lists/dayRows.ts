import { formatDayHeading } from '../../utils/dates';

type DayRow<Item> =
  { key: string; heading: string } | { key: string; item: Item };

/** Inserts a heading before the first item of each day. `items` are in time order. */
export function buildDayRows<Item extends { id: string }>(
  items: Item[],
  getTime: (item: Item) => string,
  now: number,
): DayRow<Item>[] {
  const rows: DayRow<Item>[] = [];
  let previousHeading: string | undefined;
  for (const item of items) {
    const heading = formatDayHeading(getTime(item), now);
    if (heading !== previousHeading) {
      rows.push({ key: heading, heading });
    }
    rows.push({ key: item.id, item });
    previousHeading = heading;
  }
  return rows;
}
