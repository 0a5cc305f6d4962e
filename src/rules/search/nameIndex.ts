import { wordsOf } from './words';

/** A word, and the positions of the items that have it in a name. */
export interface WordEntry {
  word: string;
  positions: number[];
}

export interface NameIndex {
  /** Whole names with their spaces removed, so that "u.c.l.a" and "ucla" are one key. */
  names: Map<string, number[]>;
  byFirstLetter: Map<string, WordEntry[]>;
  bySecondLetter: Map<string, WordEntry[]>;
}

const ALSO_WRITTEN = new Map([
  ['st', 'saint'],
  ['saint', 'st'],
]);

function add<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [value]);
  else if (group.at(-1) !== value) group.push(value);
}

/** `namesByPosition` holds every name of each item. */
export function buildNameIndex(namesByPosition: string[][]): NameIndex {
  const index: NameIndex = {
    names: new Map(),
    byFirstLetter: new Map(),
    bySecondLetter: new Map(),
  };
  const positionsByWord = new Map<string, number[]>();

  namesByPosition.forEach((names, position) => {
    for (const words of names.map(wordsOf)) {
      add(index.names, words.join(''), position);
      for (const word of words) {
        add(positionsByWord, word, position);
        const otherSpelling = ALSO_WRITTEN.get(word);
        if (otherSpelling) add(positionsByWord, otherSpelling, position);
      }
    }
  });

  positionsByWord.forEach((positions, word) => {
    add(index.byFirstLetter, word.charAt(0), { word, positions });
    add(index.bySecondLetter, word.charAt(1), { word, positions });
  });
  return index;
}
