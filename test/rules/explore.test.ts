import { converterTo } from '../../src/rules/exchange';
import { applyFilters, hasRatesAbove, NO_FILTERS } from '../../src/rules/explore/filters';
import { sortListings } from '../../src/rules/explore/sorting';
import { listingFor } from '../../src/rules/listing';
import { money, RATES, student, university } from '../support/examples';

const inDollars = converterTo('USD', RATES);
const listing = (id, overrides) => listingFor(university({ id, ...overrides }), student());
const ids = listings => listings.map(entry => entry.university.id);

const free = listing('free', { tuitionIntl: money(0, { currency: 'EUR' }) });
const pounds = listing('pounds', { tuitionIntl: money(20000, { currency: 'GBP' }) });
const range = listing('range', { tuitionIntl: money(22000, { max: 40000 }) });
const unpublished = listing('unpublished', {});
const all = [unpublished, pounds, range, free];
const under = (ceiling, converter = inDollars) =>
  applyFilters(all, { ...NO_FILTERS, ceiling }, converter);

test('a ceiling is tested in the display currency, and a range by its low end', () => {
  expect(ids(under(24000).passed)).toEqual(['range', 'free']);
});

test('unpublished tuition never passes a ceiling, and is counted as left out', () => {
  expect(ids(under(1e6).unknown)).toEqual(['unpublished']);
});

test('without rates, foreign tuition is left out as unknown unless it is free', () => {
  expect(ids(under(1e6, converterTo('USD', null)).unknown)).toEqual(['unpublished', 'pounds']);
});

test.each([
  [39999, true],
  [40000, false],
])('under a ceiling of %d, a range to 40,000 has higher rates: %s', (ceiling, expected) => {
  expect(hasRatesAbove(range, ceiling, inDollars)).toBe(expected);
});

test('unknown subjects are left out rather than failed', () => {
  const listings = [
    listing('law', { subjects: ['Law'] }),
    listing('media', { subjects: ['Media'] }),
    listing('silent', { subjects: null }),
  ];
  const { passed, unknown } = applyFilters(listings, { ...NO_FILTERS, subject: 'Law' }, inDollars);
  expect([ids(passed), ids(unknown)]).toEqual([['law'], ['silent']]);
});

test('a university that fails another filter is not counted as left out', () => {
  expect(
    applyFilters(all, { ...NO_FILTERS, ceiling: 1, countries: ['JP'] }, inDollars).unknown,
  ).toEqual([]);
});

test.each([
  [false, ['free', 'range', 'pounds', 'unpublished']],
  [true, ['pounds', 'range', 'free', 'unpublished']],
])('unknowns sort last when reversed is %s', (isReversed, order) => {
  expect(ids(sortListings(all, { key: 'tuition', isReversed }, inDollars))).toEqual(order);
});
