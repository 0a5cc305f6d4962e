import type { Line } from '../../types/grading';

export function rangeOf(line: Line): { lowest: number; highest: number } {
  const results = line.map(([result]) => result);
  return { lowest: Math.min(...results), highest: Math.max(...results) };
}

/** The points for a result, or null if the result lies off either end of the line. */
export function pointsOnLine(line: Line, result: number): number | null {
  const above = line.find(([at]) => at >= result);
  const below = line.findLast(([at]) => at <= result);
  if (!above || !below) return null;
  if (above === below) return above[1];

  const [fromResult, fromPoints] = below;
  const [toResult, toPoints] = above;
  return fromPoints + ((result - fromResult) / (toResult - fromResult)) * (toPoints - fromPoints);
}
