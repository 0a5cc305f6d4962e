/**
 * Matches any of the patterns at the start of a word, in text from `simplify`. Text recognition
 * mixes up i, l and 1, and m with rn, so inside a word any of them will do.
 */
export function anyOf(...patterns: string[]): RegExp {
  const forgiving = patterns
    .join('|')
    .replace(/(?<=[a-z]{2})[ilm]/g, letter => (letter === 'm' ? '(?:m|rn)' : '[il1]'));
  return new RegExp(`\\b(?:${forgiving})`);
}
