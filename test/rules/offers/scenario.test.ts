import { converterTo, readRate } from '../../../src/rules/exchange';
import { grantToMatch } from '../../../src/rules/offers/appeal';
import { compareOffers } from '../../../src/rules/offers/compare';
import { levellingRate, NO_CHANGES, playOut } from '../../../src/rules/offers/scenario';
import { offer, RATES } from '../../support/examples';

const british = offer({ id: 'uk', currency: 'GBP', years: 3, tuition: 30000, housing: 10000 });
const american = offer({ id: 'us', tuition: 30000, housing: 12000 });
const play = (changes, offers = [british, american], rates = RATES) =>
  playOut({ ...NO_CHANGES, ...changes }, offers, 'USD', rates);
const summary = ({ rows }) =>
  rows.map(({ priced, change }) => [priced.offer.id, priced.amount, change]);

test('the living cost replaces housing', () => {
  expect(summary(play({ livingCosts: { us: 5000 } }))).toEqual([
    ['us', 140000, -28000],
    ['uk', 150000, 0],
  ]);
});

test('a changed rate moves only the offers in that currency', () => {
  expect(summary(play({ rates: { GBP: 1.5 } }))).toEqual([
    ['us', 168000, 0],
    ['uk', 180000, 30000],
  ]);
});

test('a typed rate ranks the offers with no cache', () => {
  expect(summary(play({ rates: { GBP: 1.25 } }, undefined, null))).toEqual([
    ['uk', 150000, 0],
    ['us', 168000, 0],
  ]);
});

test.each([1.25, 1.5])('the levelling rate is the same from either side of it (%d)', GBP => {
  expect(levellingRate(play({ rates: { GBP } }).leaders)).toEqual({
    from: 'GBP',
    to: 'USD',
    rate: 1.4,
  });
});

test('offers in one currency have no levelling rate', () => {
  expect(levellingRate(play({}, [american, offer({ tuition: 1 })]).leaders)).toBeNull();
});

test('no rate levels a cost with a surplus', () => {
  expect(levellingRate(play({ grants: { uk: 50000 } }).leaders)).toBeNull();
});

test.each(['0', '-1', 'abc'])('"%s" is not an exchange rate', text => {
  expect(readRate(text)).toEqual({ problem: 'Enter a rate above 0, such as 1.35.' });
});

test('the grant that would match the cheapest is yearly, in the offer’s currency, and rounded up', () => {
  const [cheapest, dearer] = compareOffers(
    [british, offer({ tuition: 35000 })],
    converterTo('USD', RATES),
    'firstFourYears',
  );
  expect(grantToMatch(dearer, cheapest)).toBe(2667);
});
