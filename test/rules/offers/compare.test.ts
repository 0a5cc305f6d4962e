import { converterTo } from '../../../src/rules/exchange';
import { checkBudget } from '../../../src/rules/offers/budget';
import { compareOffers, isLowest, leadersOf } from '../../../src/rules/offers/compare';
import {
  describeLengthEffect,
  describeLoans,
  describeSurplus,
  formatNetCost,
} from '../../../src/rules/offers/wording';
import { offer, RATES } from '../../support/examples';

const inDollars = converterTo('USD', RATES);
const compare = (offers, span = 'wholeDegree') => compareOffers(offers, inDollars, span);
const short = offer({ id: 'short', tuition: 40000, years: 3 });
const long = offer({ id: 'long', tuition: 33000, years: 4 });

test('offers rank by their converted cost', () => {
  const compared = compare([
    offer({ currency: 'GBP', tuition: 10000 }),
    offer({ currency: 'CAD', tuition: 15000 }),
  ]);
  expect(compared.map(formatNetCost)).toEqual(['US$48,000', 'US$50,000']);
});

test.each([
  ['wholeDegree', 'short'],
  ['firstFourYears', 'short'],
  ['perYear', 'long'],
])('of 3 × 40,000 and 4 × 33,000, the lower for %s is the %s one', (span, id) => {
  expect(compare([long, short], span)[0].offer.id).toBe(id);
});

test.each([
  ['wholeDegree', 'Dearer each year, but 1 year shorter.'],
  ['perYear', 'Dearer in all, since it is 1 year longer.'],
])('a win for %s that rests on length says so', (span, text) => {
  expect(describeLengthEffect(leadersOf(compare([long, short], span)), span)).toBe(text);
});

test('an incomplete offer comes last however low its known part', () => {
  expect(compare([offer({ tuition: 1, housing: null }), long]).map(formatNetCost)).toEqual([
    'US$132,000',
    'At least US$4',
  ]);
});

test('an offer whose only rival is incomplete is not called lowest', () => {
  const compared = compare([long, offer({ housing: null })]);
  expect(compared.map(priced => isLowest(priced, compared))).toEqual([false, false]);
});

test('level offers are both lowest', () => {
  const compared = compare([long, offer({ tuition: 33000 })]);
  expect(compared.map(priced => isLowest(priced, compared))).toEqual([true, true]);
});

test('an offer with no rate stays in its own currency, unranked', () => {
  expect(compare([offer({ currency: 'CHF', tuition: 1000 })])[0]).toMatchObject({
    currency: 'CHF',
    amount: 4000,
    isRanked: false,
  });
});

test('a negative cost says that grants exceed it', () => {
  expect(describeSurplus(compare([offer({ tuition: 1000, grant: 1500 })])[0])).toBe(
    'Grants exceed these costs by US$2,000',
  );
});

test('loans are shown per year and in total', () => {
  expect(describeLoans(compare([offer({ loan: 5500 })])[0])).toBe(
    'Loans of US$5,500 a year, US$22,000 in all, not subtracted',
  );
});

describe('against a budget of US$50,000', () => {
  test.each([
    ['Within budget', { tuition: 50000 }],
    ['US$1 a year over your budget', { tuition: 50001 }],
    ['US$2,500 a year over your budget', { tuition: 42000, currency: 'GBP' }],
    ['US$4,000 a year over your budget after year one', { tuition: 54000, oneOffGrant: 20000 }],
    ['US$1,000 over your budget in year one', { tuition: 49000, oneOffCost: 2000 }],
    ['At least US$5,000 a year over your budget', { tuition: 55000, housing: null }],
    ['Too early to say if it is within budget', { tuition: 45000, housing: null }],
    ['Needs a rate to check against your budget', { currency: 'CHF' }],
  ])('"%s" describes %j', (text, amounts) => {
    expect(checkBudget(offer(amounts), { amount: 50000, currency: 'USD' }, inDollars).text).toBe(
      text,
    );
  });
});

test('a budget keeps the currency it was typed in', () => {
  expect(
    checkBudget(offer({ tuition: 51000 }), { amount: 4000000, currency: 'INR' }, inDollars).text,
  ).toBe('₹80,000 a year over your budget');
});
