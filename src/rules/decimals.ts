/** Japanese and Chinese keyboards type full-width digits and signs: "１２５００" becomes "12500". */
export const toHalfWidth = (text: string): string =>
  text.replace(/[\uff01-\uffee]/g, character => character.normalize('NFKC'));

/**
 * Reads a grade, a score or an exchange rate, where a comma or a point is always the decimal mark.
 */
export function parseDecimal(text: string): number | null {
  const plain = toHalfWidth(text).trim().replace(',', '.');
  return /^(\d{1,15}(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : null;
}

/** Drops floating-point noise, so that 55 − 100 × (1 − 0.55) is exactly 10. */
export const withoutNoise = (value: number): number => Math.round(value * 1e6) / 1e6;
