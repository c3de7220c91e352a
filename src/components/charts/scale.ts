export interface ChartPoint {
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

export function rangeOf(values: readonly number[]): [number, number] {
  return values.reduce<[number, number]>(
    ([low, high], value) => [Math.min(low, value), Math.max(high, value)],
    [Infinity, -Infinity],
  );
}

/** Two to five round values that enclose the range. */
export function roundTicks([low, high]: [number, number]): number[] {
  const rough = (high - low || Math.abs(high) / 10 || 1) / 3;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(2, Math.ceil(high / step) - first + 1);
  return Array.from({ length: count }, (_, i) => Number(((first + i) * step).toPrecision(12)));
}

/** Maps one range onto another. A range of one value maps to the middle. */
export const linearScale =
  ([low, high]: [number, number], [from, to]: [number, number]) =>
  (value: number): number =>
    from + (high === low ? 0.5 : (value - low) / (high - low)) * (to - from);

/** An SVG path. Each run starts with a step of no length, so that a lone point shows as a dot. */
export function pathOf(
  points: readonly ChartPoint[],
  toX: (x: number) => number,
  toY: (y: number) => number,
): string {
  return points
    .map(({ x, y }, i) => {
      if (y === null) return '';
      const place = `${toX(x).toFixed(1)} ${toY(y).toFixed(1)}`;
      return points[i - 1]?.y == null ? `M${place}h0` : `L${place}`;
    })
    .join('');
}

export const nearestPoint = (points: readonly ChartPoint[], x: number): ChartPoint | undefined =>
  points.reduce<ChartPoint | undefined>(
    (best, point) => (best && Math.abs(best.x - x) <= Math.abs(point.x - x) ? best : point),
    undefined,
  );
