import type { Frame } from '../../types/letter';

/** A piece of text where it would be on a flat, upright page. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  middle: number;
}

interface FramedLine {
  text: string;
  frame: Frame;
}

/** Tilts of up to about 3.5° either way, the gentlest first. */
const SLOPES = Array.from(
  { length: 31 },
  (_, index) => Math.ceil(index / 2) * (index % 2 ? 0.004 : -0.004),
);

const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** A library photo's frames can come back turned by 90°. The first line read shows which way. */
function upright(lines: FramedLine[]): FramedLine[] {
  if (median(lines.map(({ frame }) => frame.width - frame.height)) >= 0) return lines;
  const startsOnLeft = (lines[0]?.frame.left ?? 0) <= median(lines.map(({ frame }) => frame.left));
  return lines.map(({ text, frame: { left, top, width, height } }) => ({
    text,
    frame: {
      left: startsOnLeft ? -top - height : top,
      top: startsOnLeft ? left : -left - width,
      width: height,
      height: width,
    },
  }));
}

const middleAt = (slope: number, { left, top, width, height }: Frame) =>
  top + height / 2 - slope * (left + width / 2);

const isBeside = (a: Frame, b: Frame) =>
  a.left > b.left + b.width / 2 && b.left + b.width < a.left + a.width / 2;

/**
 * How well a slope brings lines level that sit side by side. Levelling stacked lines counts against
 * it.
 */
function alignmentAt(slope: number, lines: FramedLine[], tolerance: number): number {
  const placed = lines
    .map(({ frame }) => ({ frame, middle: middleAt(slope, frame) }))
    .sort((a, b) => a.middle - b.middle);
  return placed.reduce((score, { frame, middle }, index) => {
    const above = placed[index - 1];
    if (!above || middle - above.middle >= tolerance) return score;
    const closeness = 1 - (middle - above.middle) / tolerance;
    return isBeside(frame, above.frame) || isBeside(above.frame, frame)
      ? score + closeness
      : score - 1;
  }, 0);
}

/** Undoes a photo's turn and tilt. Cells within `tolerance` of each other are on one row. */
export function straighten(framed: FramedLine[]): { cells: Cell[]; tolerance: number } {
  const lines = [...upright(framed)].sort((a, b) => a.frame.top - b.frame.top);
  const tolerance = median(lines.map(({ frame }) => frame.height)) / 2;
  const scores = SLOPES.map(slope => alignmentAt(slope, lines, tolerance));
  const slope = SLOPES[scores.indexOf(Math.max(...scores))] ?? 0;
  const cells = lines.map(({ text, frame }) => ({
    text,
    left: frame.left,
    right: frame.left + frame.width,
    middle: middleAt(slope, frame),
  }));
  return { cells, tolerance };
}
