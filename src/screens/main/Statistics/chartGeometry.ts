import type { Level } from '../../../types/api';
import type { Bands, ChartPoint, Statistics } from '../../../types/statistics';

export interface PlotSize {
  width: number;
  height: number;
}

export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

/** A horizontal strip of the plot in which values have one level. */
export interface Zone {
  level: Level;
  top: number;
  bottom: number;
}

export interface ValueTick {
  value: number;
  y: number;
}

export interface ChartGeometry extends PlotSize {
  points: PlottedPoint[];
  linePath: string;
  areaPath: string;
  isolatedPoints: PlottedPoint[];
  /** From top to bottom; empty for a metric without levels. */
  zones: Zone[];
  /** The band limits inside the plot. */
  limits: ValueTick[];
  valueTicks: ValueTick[];
}

const DOMAIN_PADDING_RATIO = 0.1;
const MIN_TICK_DISTANCE = 16;

/** The upper limit of each band, from the lowest band up. */
function listBandLimits({ good, moderate }: Bands): [number, Level][] {
  const upperBands: [number, Level][] = [
    [good.maximum, 'good'],
    [moderate.maximum, 'moderate'],
    [Infinity, 'poor'],
  ];
  return good.minimum === 0
    ? upperBands
    : [[moderate.minimum, 'poor'], [good.minimum, 'moderate'], ...upperBands];
}

/** Covers all `values` and the Good band; starts at 0 unless that band does not. */
function calculateDomain(values: number[], bands: Bands | null) {
  const goodMinimum = bands?.good.minimum ?? 0;
  const min = Math.min(goodMinimum, ...values);
  const max = Math.max(bands?.good.maximum ?? 1, ...values);
  const padding = (max - min) * DOMAIN_PADDING_RATIO;
  return { min: goodMinimum === 0 ? min : min - padding, max: max + padding };
}

function splitIntoSegments(points: PlottedPoint[]): PlottedPoint[][] {
  const segments: PlottedPoint[][] = [];
  for (const point of points) {
    if (point.startsSegment || segments.length === 0) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  }
  return segments;
}

function buildLinePath(segment: PlottedPoint[]): string {
  const coordinates = segment.map(
    ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  return `M${coordinates.join('L')}`;
}

/** Keeps each tick that does not overlap an earlier one. */
function dropOverlappingTicks(ticks: ValueTick[]): ValueTick[] {
  const keptTicks: ValueTick[] = [];
  for (const tick of ticks) {
    if (keptTicks.every(({ y }) => Math.abs(y - tick.y) >= MIN_TICK_DISTANCE)) {
      keptTicks.push(tick);
    }
  }
  return keptTicks;
}

/** Maps `statistics`, which has at least one chart point, to plot coordinates. */
export function buildChartGeometry(
  { chartPoints, bands, startsAt, endsAt }: Statistics,
  { width, height }: PlotSize,
): ChartGeometry {
  const values = chartPoints.map(point => point.value);
  const domain = calculateDomain(values, bands);
  const startTime = Date.parse(startsAt);
  const durationMs = Date.parse(endsAt) - startTime;
  const getY = (value: number) =>
    (height * (domain.max - value)) / (domain.max - domain.min);
  const createTick = (value: number) => ({ value, y: getY(value) });

  const points = chartPoints.map(point => ({
    ...point,
    x: (width * (Date.parse(point.at) - startTime)) / durationMs,
    y: getY(point.value),
  }));
  const segments = splitIntoSegments(points);
  const lines = segments.filter(segment => segment.length > 1);

  const bandLimits = bands ? listBandLimits(bands) : [];
  const zones = bandLimits
    .map(([limit, level], index) => ({
      level,
      top: Math.max(0, getY(limit)),
      bottom: Math.min(height, getY(bandLimits[index - 1]?.[0] ?? -Infinity)),
    }))
    .filter(({ top, bottom }) => top < bottom)
    .reverse();
  const limits = bandLimits
    .map(([limit]) => createTick(limit))
    .filter(({ y }) => y >= 0 && y <= height);
  const lowestTick = createTick(domain.min === 0 ? 0 : Math.min(...values));

  return {
    width,
    height,
    points,
    linePath: lines.map(buildLinePath).join(''),
    areaPath: lines
      .map(line => `${buildLinePath(line)}V${height}H${line[0].x.toFixed(1)}Z`)
      .join(''),
    // A segment narrower than the stroke would be invisible as a line.
    isolatedPoints: segments
      .filter(segment => segment[segment.length - 1].x - segment[0].x < 1)
      .map(findPeakPoint),
    zones,
    limits,
    valueTicks: dropOverlappingTicks([
      ...limits,
      lowestTick,
      createTick(Math.max(...values)),
    ]),
  };
}

export function findPeakPoint<Point extends ChartPoint>(
  points: Point[],
): Point {
  return points.reduce((peak, point) =>
    point.value > peak.value ? point : peak,
  );
}

export function findNearestPoint(
  points: PlottedPoint[],
  x: number,
): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
