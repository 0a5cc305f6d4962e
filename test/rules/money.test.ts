import { converterTo, exchangeRate, formatRate } from '../../src/rules/exchange';
import { formatExactMoney, formatMoney } from '../../src/rules/money';
import { RATES } from '../support/examples';

test.each([
  [64730, 'USD', 'US$64,730'],
  [66110.4, 'CAD', 'CA$66,110'],
  [4500000, 'INR', '₹45,00,000'],
  [1460, 'CHF', 'CHF\u00a01,460'],
  [-2000, 'GBP', '−£2,000'],
  [-0.2, 'EUR', '€0'],
])('a total of %d %s reads %s', (amount, currency, text) => {
  expect(formatMoney(amount, currency)).toBe(text);
});

test('a published amount keeps its cents', () => {
  expect(formatExactMoney(753.6, 'EUR')).toBe('€753.60');
});

test('yen has no decimals', () => {
  expect(formatExactMoney(282000.4, 'JPY')).toBe('¥282,000');
});

test('two currencies convert through the base', () => {
  expect(exchangeRate('GBP', 'INR', RATES)).toBe(100);
});

test('the same currency needs no rate', () => {
  expect(exchangeRate('GBP', 'GBP', null)).toBe(1);
});

test('a currency missing from the cache is never 1:1', () => {
  expect(exchangeRate('CHF', 'USD', RATES)).toBeNull();
});

test('a typed rate works with no cache', () => {
  expect(converterTo('USD', null, { GBP: 1.4 }).rateFrom('GBP')).toBe(1.4);
});

test.each([
  [1.33, '1.330'],
  [0.0067123, '0.006712'],
  [21543.2, '21543'],
])('the rate %d reads %s', (rate, text) => {
  expect(formatRate(rate)).toBe(text);
});
