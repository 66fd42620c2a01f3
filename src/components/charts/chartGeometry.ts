import type { HistoryPoint } from '../../domain/accountHistory';
import { countDaysBetween } from '../../domain/dates';

/** The lowest value is drawn this far up, so that the area under the line never vanishes. */
const MIN_HEIGHT_FRACTION = 0.15;

export interface PlottedPoint extends HistoryPoint {
  /** From the left edge. */
  x: number;
  /** From the bottom edge. */
  y: number;
}

/**
 * Scales points to fill width by date and height by value. A flat series runs through the middle,
 * and a single point is repeated at both edges to draw as one.
 */
export function plotPoints(
  points: readonly HistoryPoint[],
  width: number,
  height: number,
): PlottedPoint[] {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return [];
  if (first === last) return [0, width].map((x) => ({ ...first, x, y: height / 2 }));

  const dayCount = countDaysBetween(first.date, last.date);
  const values = points.map(({ value }) => value);
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  const getHeightFraction = (value: number): number =>
    valueRange === 0
      ? 0.5
      : MIN_HEIGHT_FRACTION + ((1 - MIN_HEIGHT_FRACTION) * (value - minValue)) / valueRange;
  return points.map((point) => ({
    ...point,
    x: (width * countDaysBetween(first.date, point.date)) / dayCount,
    y: height * getHeightFraction(point.value),
  }));
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  x: number,
): PlottedPoint | undefined {
  return points.reduce<PlottedPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point,
    undefined,
  );
}
