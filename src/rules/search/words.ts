const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘ʻ]/g;

/** Anything but letters and digits. Written as ranges, from Greek through to Chinese and Korean. */
const BETWEEN_WORDS = /[^a-z0-9\u00df-\u1fff\u3040-\u30fa\u30fc-\ud7ff]+/;

/** The words of a name or a query, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(BETWEEN_WORDS)
    .filter(Boolean);
}

/**
 * Whether a word starts with what was typed, but for one wrong, extra, missing or swapped letter.
 */
export function startsWithOneSlip(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at += 1;

  const rest = typed.slice(at + 1);
  const isWrong = word.startsWith(rest, at + 1);
  const isExtra = word.startsWith(rest, at);
  const followsOn = word[at + 1] === typed[at];
  const isMissing = followsOn && word.startsWith(rest, at + 2);
  const isSwapped =
    followsOn && word[at] === typed[at + 1] && word.startsWith(rest.slice(1), at + 2);
  return isWrong || isExtra || isMissing || isSwapped;
}
