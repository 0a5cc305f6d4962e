import * as fc from 'fast-check';
import { parseAmount, readAmount } from '../../src/rules/amounts';
import { parseDecimal } from '../../src/rules/decimals';
import { formatExactMoney } from '../../src/rules/money';

test.each([
  '12500',
  '12,500',
  '12.500',
  '12 500',
  '12\u202f500',
  "12'500",
  '12’500.–',
  '12,500/-',
  ' 12500 ',
  '12500.',
  '£12,500',
  'US$ 12,500',
  '12.500 €',
  'chf 12500',
  'Rs. 12,500',
  '12500円',
  '１２５００',
  '￥１２，５００',
])('%s is 12500', text => {
  expect(parseAmount(text)).toBe(12500);
});

test.each([
  ['12,50,000', 1250000],
  ['1,25,00,000', 12500000],
  ['12.500,50', 12500.5],
  ['12,500.50', 12500.5],
  ['12,5', 12.5],
  ['1.051.000', 1051000],
  ['0', 0],
  ['1000000000000', 1e12],
])('%s is %d', (text, value) => {
  expect(parseAmount(text)).toBe(value);
});

test.each([
  '',
  ' ',
  '$',
  '.',
  'abc',
  '12k',
  '5 lac',
  '1e5',
  '12,5000',
  '1,2,3',
  '12,500,50',
  '0.500',
  '1,000.500',
  '10-20',
  '(500)',
  '500²',
])('"%s" is unreadable, not a guess', text => {
  expect(parseAmount(text)).toBeNull();
});

test.each(['-500', '−500', '-$500', '$-500'])('%s is refused for its minus sign', text => {
  expect(readAmount(text)).toEqual({ problem: 'Enter the amount without a minus sign.' });
});

test('anything over 10^12 is refused as too large', () => {
  expect(readAmount('1000000000001').problem).toMatch('too large');
});

test('whatever the app writes as money, it reads back', () => {
  const currency = fc.constantFrom('USD', 'GBP', 'INR', 'CHF', 'HKD');
  fc.assert(
    fc.property(fc.nat(2e9), currency, (cents, code) => {
      expect(parseAmount(formatExactMoney(cents / 100, code))).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});

test.each([
  ['1.350', 1.35],
  ['1,350', 1.35],
  ['１．３', 1.3],
  ['.5', 0.5],
  ['1.3.5', null],
  ['', null],
])('as a decimal, "%s" is %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});
