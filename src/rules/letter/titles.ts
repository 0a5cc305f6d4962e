import { isNamedIn } from './columns';
import { fieldNamedBy, periodNamedBy, simplify } from './meaning';
import { findMentions } from './mentions';
import type { Row } from './rows';
import { CHOICE_COLUMN, GROUP_NAME, NEVER_AID, TERM_NAME } from './vocabulary';

/** A lone line of up to this many characters is a title, such as "Charges per semester". */
const LONGEST_TITLE = 48;

/** The simplified title that a row without amounts gives to the rows under it. */
export function titleOf(row: Row, titleSoFar: string): string {
  const text = row[0]?.text ?? '';
  if (row.length > 1) return periodNamedBy(simplify(text)) ? simplify(text) : titleSoFar;
  const isShort = text.replace(/\(.*/, '').length <= LONGEST_TITLE || text.endsWith(':');
  return isShort && findMentions(text).length === 0 ? simplify(text) : '';
}

/**
 * What a title adds to a label: the term it is for; that under "Tuition" the row "International
 * student" is the tuition, if the student is one; or that an unnamed row under "Grants" is a grant.
 */
export function underTitle(label: string, title: string, aboutYou: string): string {
  if (fieldNamedBy(label)) return `${label} ${TERM_NAME.exec(title)?.[0] ?? ''}`.trim();
  if (CHOICE_COLUMN.test(label) && isNamedIn(aboutYou, label)) return title;
  const isUnderGrants = fieldNamedBy(title) === 'grant' && GROUP_NAME.test(title);
  return isUnderGrants && !NEVER_AID.test(label) ? `grant ${label}` : label;
}
