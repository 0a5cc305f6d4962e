import { netCost } from '../../../src/rules/offers/netCost';
import { offer } from '../../support/examples';

test('net cost is (tuition + fees + housing − grant) × years', () => {
  expect(
    netCost(offer({ tuition: 30000, fees: 1000, housing: 12000, grant: 5000, years: 3 })).total,
  ).toBe(114000);
});

test('a one-off grant is applied once', () => {
  expect(netCost(offer({ tuition: 40000, years: 4, oneOffGrant: 20000 })).total).toBe(140000);
});

test('an admission fee is not paid four times', () => {
  expect(netCost(offer({ tuition: 535800, years: 4, oneOffCost: 282000 })).total).toBe(2425200);
});

test('loans are totalled apart and never subtracted', () => {
  expect(netCost(offer({ tuition: 10000, loan: 5500 }))).toMatchObject({
    total: 40000,
    loans: 22000,
  });
});

test('blank housing is unknown', () => {
  expect(netCost(offer({ housing: null })).missing).toEqual(['housing']);
});

test('a typed 0 is zero, not unknown', () => {
  expect(netCost(offer({ tuition: 0, housing: 0 })).missing).toEqual([]);
});

test('a negative net cost keeps its sign', () => {
  expect(netCost(offer({ tuition: 1000, grant: 1500 })).total).toBe(-2000);
});

test.each([
  [3, 30000],
  [6, 40000],
])('the first four years of a %d-year degree at 10,000 cost %d', (years, total) => {
  expect(netCost(offer({ tuition: 10000, years }), 4).total).toBe(total);
});
