import type { Deadline, Offer, Profile } from '../types/saved';
import { countOf, dotted, universityCount } from '../utils/words';
import { isPlanned } from './deadlines/order';
import { describeResults } from './grades/results';
import { formatScale } from './grades/scale';
import { missingParts } from './offers/netCost';

export type StepName = 'Profile' | 'Explore' | 'Shortlist' | 'Apply' | 'Offers' | 'Aid' | 'Decide';

export interface Step {
  name: StepName;
  state: 'notStarted' | 'inProgress' | 'done';
  /** Where the student stands. */
  line: string;
}

export interface PathFacts {
  profile: Profile;
  scale: number | null;
  catalogueSize: string;
  hasOpenedUniversity: boolean;
  shortlistCount: number;
  deadlines: Deadline[];
  offers: Offer[];
  markedAwardCount: number;
  /** Matched and open, and neither applied for nor skipped. */
  unmarkedAwardCount: number;
  chosenName: string | null;
}

const FULL_SHORTLIST = 3;

/** A step is done only if it was also started, so an empty list finishes nothing. */
function step(name: StepName, when: { started: boolean; finished: boolean }, line: string): Step {
  if (!when.started) return { name, state: 'notStarted', line };
  return { name, state: when.finished ? 'done' : 'inProgress', line };
}

const BLANK_AT_FIRST = [
  'nationality',
  'residence',
  'gradingSystem',
  'ielts',
  'toefl',
  'toeflBand',
  'yearlyBudget',
] as const;

export const hasEnteredAnything = (profile: Profile): boolean =>
  BLANK_AT_FIRST.some(field => profile[field] !== null);

function profileStep({ profile, scale }: PathFacts): Step {
  const { nationality, gradingSystem, grades } = profile;
  const started = hasEnteredAnything(profile);
  if (!gradingSystem || scale === null) {
    return step(
      'Profile',
      { started, finished: false },
      nationality ? 'No grades yet' : 'No nationality or grades yet',
    );
  }
  const line = dotted(
    describeResults(gradingSystem, grades),
    nationality ? `strength ${formatScale(scale)}` : 'no nationality yet',
  );
  return step('Profile', { started, finished: nationality !== null }, line);
}

function shortlistStep({ shortlistCount: count }: PathFacts): Step {
  const finished = count >= FULL_SHORTLIST;
  const line = finished ? universityCount(count) : `${count} of at least ${FULL_SHORTLIST}`;
  return step('Shortlist', { started: count > 0, finished }, line);
}

function applyStep({ deadlines }: PathFacts): Step {
  const started = deadlines.length > 0;
  const sent = deadlines.filter(deadline => !isPlanned(deadline)).length;
  const line = started ? `${sent} of ${deadlines.length} submitted` : 'No deadlines yet';
  return step('Apply', { started, finished: sent === deadlines.length }, line);
}

function offersStep({ offers }: PathFacts): Step {
  const started = offers.length > 0;
  const incomplete = offers.filter(offer => missingParts(offer).length > 0).length;
  const counts = `${offers.length} entered${incomplete > 0 ? `, ${incomplete} incomplete` : ''}`;
  return step(
    'Offers',
    { started, finished: incomplete === 0 },
    started ? counts : 'No offers yet',
  );
}

function aidStep({ offers, markedAwardCount, unmarkedAwardCount }: PathFacts): Step {
  const line =
    unmarkedAwardCount > 0
      ? `${countOf(unmarkedAwardCount, 'scholarship')} to look at`
      : 'No scholarships to look at';
  return step(
    'Aid',
    { started: markedAwardCount > 0, finished: offers.length > 0 && unmarkedAwardCount === 0 },
    line,
  );
}

export function pathSteps(facts: PathFacts): Step[] {
  const { hasOpenedUniversity, shortlistCount, catalogueSize, chosenName } = facts;
  const offers = offersStep(facts);
  return [
    profileStep(facts),
    step('Explore', { started: hasOpenedUniversity, finished: shortlistCount > 0 }, catalogueSize),
    shortlistStep(facts),
    applyStep(facts),
    offers,
    aidStep(facts),
    step(
      'Decide',
      { started: offers.state === 'done', finished: chosenName !== null },
      chosenName ?? 'No offer chosen yet',
    ),
  ];
}
