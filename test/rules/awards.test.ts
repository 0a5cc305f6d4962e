import { findUniversity } from '../../src/data/universities';
import { matchAward } from '../../src/rules/awards/match';
import { student } from '../support/examples';

const OPEN_TO_ALL = {
  countries: ['US'],
  universityIds: [],
  universityNames: [],
  nationalities: 'any',
  excludedNationalities: [],
  minGrade: null,
  deadline: null,
};

const match = (award, profile = {}, destinations = []) =>
  matchAward(
    { ...OPEN_TO_ALL, ...award },
    student(profile),
    destinations.map(findUniversity),
    '2027-01-07',
  );

test.each([
  [{ nationalities: ['IN', 'BD'] }, 'matched'],
  [{ nationalities: ['US'] }, 'notMatched'],
  [{ excludedNationalities: ['IN'] }, 'notMatched'],
  [{ excludedNationalities: ['US'] }, 'matched'],
])('for an Indian national, %j is %s', (award, status) => {
  expect(match(award).status).toBe(status);
});

test('a refusal gives its reason', () => {
  expect(match({ nationalities: ['US'] }).reason).toBe('Not open to nationals of India');
});

test('no nationality yet is not a refusal', () => {
  expect(match({ nationalities: ['US'] }, { nationality: null }).status).toBe('needsNationality');
});

test.each([
  [85.9, 'notMatched'],
  [86, 'matched'],
  [null, 'needsGrades'],
])('against a minimum of ATAR 95, a scale of %s is %s', (scale, status) => {
  expect(match({ minGrade: { system: 'atar', result: 95 } }, { scale }).status).toBe(status);
});

test.each([
  [[], 'matched'],
  [['mit.edu'], 'matched'],
  [['ox.ac.uk'], 'notMatched'],
])('an award for the US, with destinations %j, is %s', (destinations, status) => {
  expect(match({}, {}, destinations).status).toBe(status);
});

test('an award that names a university is not met by another in its country', () => {
  expect(
    match({ universityIds: ['emory.edu'], universityNames: ['Emory University'] }, {}, ['mit.edu'])
      .reason,
  ).toBe('For study at Emory University, outside your shortlist and offers');
});

test.each([
  ['2027-01-06', 'closed'],
  ['2027-01-07', 'matched'],
])('on 7 January, a deadline of %s is %s', (deadline, status) => {
  expect(match({ deadline }).status).toBe(status);
});
