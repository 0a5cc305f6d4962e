import type { NumberFigure } from '../types/figure';

export interface ScoreCheck {
  isMet: boolean;
  text: string;
}

/** A student's test score set against a published minimum. Null unless both are known. */
export function checkScore(score: number | null, minimum: NumberFigure | null): ScoreCheck | null {
  if (score === null || minimum === null) return null;
  const yours = `Your ${minimum.unit === 'band' ? score.toFixed(1) : score}`;
  if (score < minimum.value) return { isMet: false, text: `${yours} is below this` };
  if (minimum.max !== null && score < minimum.max) {
    return { isMet: false, text: `${yours} meets it for some courses only` };
  }
  return { isMet: true, text: `${yours} meets this` };
}
