import type { LetterField } from '../../types/letter';
import type { Entry } from './entry';
import { fieldNamedBy } from './meaning';
import { LEFT_OUT, NEVER_AID, TOTAL } from './vocabulary';

const isAid = (field: LetterField | null) => field === 'grant' || field === 'loan';

/**
 * Sorts entries into fields. A table row with an unknown name, next to a grant or a loan, may well
 * be another one, so it goes in with them as a part in doubt.
 */
export function classify(entries: Entry[]): Record<LetterField, Entry[]> {
  const byField: Record<LetterField, Entry[]> = {
    tuition: [],
    fees: [],
    housing: [],
    grant: [],
    loan: [],
  };
  const fields = entries.map(({ label }) => (LEFT_OUT.test(label) ? null : fieldNamedBy(label)));
  const aidRowAt = (index: number) => {
    const field = fields[index] ?? null;
    return isAid(field) && entries[index]?.isInTable ? field : [];
  };

  entries.forEach((entry, index) => {
    const field = fields[index];
    if (field) byField[field].push(entry);
    else if (
      entry.isInTable &&
      /[a-z]{3}/.test(entry.label) &&
      ![LEFT_OUT, TOTAL, NEVER_AID].some(words => words.test(entry.label))
    ) {
      [index - 1, index + 1]
        .flatMap(aidRowAt)
        .forEach(neighbour => byField[neighbour].push({ ...entry, value: null }));
    }
  });
  return byField;
}
