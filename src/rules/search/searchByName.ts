import { buildNameIndex, type NameIndex, type WordEntry } from './nameIndex';
import { startsWithOneSlip, wordsOf } from './words';

const FILLER_WORDS = ['the', 'of', 'and', 'at'];

/** In a shorter word, one changed letter is more often another name than a slip. */
const SHORTEST_FORGIVEN = 5;

/** The words that start with what was typed or, if there are none, that do so but for one slip. */
function entriesFor(typed: string, index: NameIndex): WordEntry[] {
  const [first, second] = [typed.charAt(0), typed.charAt(1)];
  const sameStart = index.byFirstLetter.get(first) ?? [];
  const entries = sameStart.filter(({ word }) => word.startsWith(typed));
  if (entries.length > 0 || typed.length < SHORTEST_FORGIVEN) return entries;

  // One slip leaves at least one of the first two letters among the word's first two.
  return sameStart
    .concat(
      index.byFirstLetter.get(second) ?? [],
      index.bySecondLetter.get(first) ?? [],
      index.bySecondLetter.get(second) ?? [],
    )
    .filter(({ word }) => word.length >= typed.length - 1 && startsWithOneSlip(word, typed));
}

/** The positions that have one of each typed word's entries, in order. */
function positionsWithAll(entriesByTypedWord: WordEntry[][], itemCount: number): number[] {
  const wordsFound = new Uint16Array(itemCount);
  const complete: number[] = [];
  entriesByTypedWord.forEach((entries, wordsBefore) => {
    for (const { positions } of entries) {
      positions.forEach(position => {
        if (wordsFound[position] !== wordsBefore) return;
        wordsFound[position] = wordsBefore + 1;
        if (wordsBefore + 1 === entriesByTypedWord.length) complete.push(position);
      });
    }
  });
  return complete.sort((a, b) => a - b);
}

/**
 * Indexes items by their names and returns their search. An exact name comes first, then matches
 * on whole words, then on the starts of words. Within each, the items keep the order given.
 */
export function searchByName<Item>(
  items: Item[],
  namesOf: (item: Item) => string[],
): (query: string) => Item[] {
  const index = buildNameIndex(items.map(namesOf));

  return query => {
    const words = wordsOf(query);
    if (words.length === 0) return items;

    const telling = words.filter(word => !FILLER_WORDS.includes(word));
    const typedWords = telling.length > 0 ? telling : words;
    const started = typedWords.map(typed => entriesFor(typed, index));
    const whole = started.map((entries, at) =>
      entries.filter(({ word }) => word === typedWords[at]),
    );

    const positions = new Set([
      ...(index.names.get(words.join('')) ?? []),
      ...positionsWithAll(whole, items.length),
      ...positionsWithAll(started, items.length),
    ]);
    return [...positions].map(position => items[position]).filter(item => item !== undefined);
  };
}
