import { explainTuition, tuitionFor } from '../../src/rules/tuition';
import { money, student, university } from '../support/examples';

test.each([
  ['US', 'US', 'tuitionOutState'],
  ['US', 'IN', 'tuitionIntl'],
  ['JP', 'JP', 'tuitionHome'],
  ['DE', 'DE', 'tuitionHome'],
  ['DE', 'NO', 'tuitionEu'],
  ['DE', 'CH', 'tuitionIntl'],
  ['FR', 'CH', 'tuitionEu'],
  ['NL', 'DE', 'tuitionEu'],
  ['NL', 'GB', 'tuitionIntl'],
  ['IE', 'GB', 'tuitionEu'],
  ['GB', 'IE', 'tuitionHome'],
  ['GB', 'DE', 'tuitionIntl'],
  ['CH', 'DE', 'tuitionIntl'],
  ['GB', null, 'tuitionIntl'],
])('in %s, a national of %s pays %s', (country, nationality, rate) => {
  expect(tuitionFor(university({ country }), student({ nationality })).rate).toBe(rate);
});

const californian = student({ nationality: 'US', usTuition: 'in', usState: 'California' });

test.each([
  ['California', 'tuitionInState'],
  ['Oregon', 'tuitionOutState'],
])('an In-State Californian in %s pays %s', (region, rate) => {
  expect(tuitionFor(university({ region }), californian).rate).toBe(rate);
});

test('the reason says where In-State applies', () => {
  expect(explainTuition(university({ region: 'Oregon' }), californian)).toBe(
    'Your In-State rate applies in California only.',
  );
});

test('an unpublished rate is not filled from another', () => {
  const british = university({ country: 'GB', tuitionHome: money(9790) });
  expect(tuitionFor(british, student({ nationality: 'DE' }))).toMatchObject({
    figure: null,
    beside: null,
  });
});

test('a foreigner in the US sees Out-of-State beside an unpublished rate', () => {
  expect(tuitionFor(university({ tuitionOutState: money(43068) }), student())).toMatchObject({
    figure: null,
    beside: { rate: 'tuitionOutState' },
  });
});

test.each([
  ['AE', 'tuitionIntl'],
  ['GB', undefined],
])('a Briton living in %s sees %s beside the home rate', (residence, beside) => {
  const british = university({
    country: 'GB',
    tuitionHome: money(9790),
    tuitionIntl: money(30000),
  });
  expect(tuitionFor(british, student({ nationality: 'GB', residence })).beside?.rate).toBe(beside);
});
