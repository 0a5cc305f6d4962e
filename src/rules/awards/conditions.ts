import type { Award } from '../../types/award';
import type { Day } from '../../types/day';
import type { University } from '../../types/university';
import { listOf } from '../../utils/words';
import { countryInSentence } from '../countries';
import { formatDay } from '../days';
import { withoutNoise } from '../decimals';
import { describeResults } from '../grades/results';
import { formatScale, scaleFor } from '../grades/scale';

export interface Condition {
  /** `needed` waits on the student's profile; `toCheck` is for the student to confirm. */
  state: 'met' | 'failed' | 'needed' | 'toCheck';
  text: string;
}

const MOST_PLACES_NAMED = 3;

export function checkNationality(
  { nationalities, excludedNationalities }: Award,
  nationality: string | null,
): Condition {
  if (nationalities === 'any' && excludedNationalities.length === 0)
    return { state: 'met', text: 'Open to every nationality' };
  if (!nationality) return { state: 'needed', text: 'Add your nationality to check it' };

  const nationals = `nationals of ${countryInSentence(nationality)}`;
  const isListed = nationalities === 'any' || nationalities.includes(nationality);
  return isListed && !excludedNationalities.includes(nationality)
    ? { state: 'met', text: `Open to ${nationals}` }
    : { state: 'failed', text: `Not open to ${nationals}` };
}

export function checkGrades({ minGrade }: Award, scale: number | null): Condition {
  const grades = minGrade ? [{ subject: '', grade: String(minGrade.result) }] : [];
  const minimum = scaleFor(minGrade?.system ?? null, grades);
  if (!minGrade || minimum === null)
    return { state: 'toCheck', text: 'It sets no minimum that we can test' };

  const needs = `Needs ${describeResults(minGrade.system, grades)}, a strength of ${formatScale(minimum)}`;
  if (scale === null) return { state: 'needed', text: `${needs}. Add grades to check it` };
  return {
    state: withoutNoise(scale - minimum) >= 0 ? 'met' : 'failed',
    text: `${needs}. Yours is ${formatScale(scale)}`,
  };
}

export function isUsableAt({ universityIds, countries }: Award, university: University): boolean {
  return universityIds.length > 0
    ? universityIds.includes(university.id)
    : countries.includes(university.country);
}

/** "at Emory", "at 20 universities in Canada" or "in Germany". */
function describePlaces({ universityIds, universityNames, countries }: Award): string {
  const where =
    countries.length > MOST_PLACES_NAMED
      ? `in ${countries.length} countries`
      : `in ${listOf(countries.map(countryInSentence), 'or')}`;
  if (universityIds.length === 0) return where;
  return universityIds.length > MOST_PLACES_NAMED
    ? `at ${universityIds.length} universities ${where}`
    : `at ${listOf(universityNames, 'or')}`;
}

/** `destinations` are the universities on the shortlist or with an offer. */
export function checkDestination(award: Award, destinations: University[]): Condition {
  if (destinations.length === 0)
    return { state: 'toCheck', text: `For study ${describePlaces(award)}` };
  const usable = destinations.filter(university => isUsableAt(award, university));
  return usable.length > 0
    ? { state: 'met', text: `Usable at ${listOf(usable.map(({ shortName }) => shortName))}` }
    : {
        state: 'failed',
        text: `For study ${describePlaces(award)}, outside your shortlist and offers`,
      };
}

export function checkDeadline({ deadline }: Award, today: Day): Condition {
  if (!deadline) return { state: 'toCheck', text: 'Not published' };
  return deadline < today
    ? { state: 'failed', text: `Closed on ${formatDay(deadline)}` }
    : { state: 'met', text: `Apply by ${formatDay(deadline)}` };
}
