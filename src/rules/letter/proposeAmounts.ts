import {
  LETTER_FIELDS,
  type Proposal,
  type ProposedAmount,
  type TextLine,
} from '../../types/letter';
import { classify } from './classify';
import { combine } from './combine';
import { fieldNamedBy, simplify } from './meaning';
import { currencyOf, withoutConversions } from './mentions';
import { readProse } from './prose';
import { rebuildRows, textOf } from './rows';
import { sentencesOf } from './sentences';
import { readTables } from './tables';
import { LEFT_OUT } from './vocabulary';

const SMALL_FEES = 5000;

/** A scholarship given only as a share of tuition. */
function shareOfTuition(sentences: string[], tuition: ProposedAmount): ProposedAmount | null {
  for (const line of sentences) {
    const sentence = simplify(line);
    const percent = /(\d{1,3}) ?(?:%|per ?cent) (?:[a-z]+ ){0,4}tuition/.exec(sentence)?.[1];
    if (percent && fieldNamedBy(sentence) === 'grant' && !LEFT_OUT.test(sentence)) {
      return { value: Math.round(tuition.value * Number(percent)) / 100, lines: [line] };
    }
  }
  return null;
}

/** Many letters call tuition just "the fee". Real fees are small, or small beside the tuition. */
const looksLikeTuition = (fees: ProposedAmount, tuition?: ProposedAmount) =>
  fees.value > Math.max(SMALL_FEES, (tuition?.value ?? 0) / 2);

/** Proposes an offer letter's yearly amounts. When in doubt it proposes nothing. */
export function proposeAmounts(lines: TextLine[]): Proposal {
  const rows = rebuildRows(lines);
  const text = rows.map(textOf).join(' ');
  const letter = simplify(text);
  const currency = currencyOf(text);
  const sentences = sentencesOf(rows).map(sentence => withoutConversions(sentence, currency));
  const entries = classify([...readTables(rows), ...readProse(sentences)]);

  const amounts: Proposal['amounts'] = {};
  for (const field of LETTER_FIELDS) {
    const amount = combine(field, entries[field], letter);
    if (amount) amounts[field] = amount;
  }

  if (amounts.fees && looksLikeTuition(amounts.fees, amounts.tuition)) delete amounts.fees;

  const grant =
    amounts.grant ??
    (amounts.tuition &&
      shareOfTuition(
        [...sentences, ...rows.filter(row => row.length > 1).map(textOf)],
        amounts.tuition,
      ));
  return { currency, amounts: grant ? { ...amounts, grant } : amounts };
}
