import { describeUniversity } from '../../src/rules/description';
import { checkScore } from '../../src/rules/english';
import { describeFigure } from '../../src/rules/figures';
import { yearlyTotal } from '../../src/rules/yearlyTotal';
import { figure, money } from '../support/examples';

test.each([
  ['Not published', null],
  ['€0 a year', money(0, { currency: 'EUR' })],
  ['£44,850–47,800 a year', money(44850, { max: 47800, currency: 'GBP' })],
  ['¥140,000 a month', money(140000, { currency: 'JPY', period: 'month' })],
  ['US$18,400 a year (example courses)', money(18400, { scope: 'Example: Animation' })],
  ['Up to US$5,920 a year', money(5920, { isCeiling: true })],
  ['39.5%', figure(0.3954)],
  ['601–650', figure(601, { unit: 'rank', max: 650 })],
  ['1501+', figure(1501, { unit: 'rank', isOpenEnded: true })],
  ['=12', figure(12, { unit: 'rank', isTied: true })],
  ['7.0', figure(7, { unit: 'band' })],
  ['1320–1440', figure(1320, { unit: 'score', max: 1440 })],
])('a figure reads "%s"', (text, published) => {
  expect(describeFigure(published)).toBe(text);
});

describe('the yearly total', () => {
  const none = { compulsoryFees: null, livingCost: null, livingCostMonthly: null };

  test('adds tuition, fees and living cost', () => {
    expect(
      yearlyTotal(money(30000), { ...none, compulsoryFees: money(500), livingCost: money(12000) })
        .text,
    ).toBe('US$42,500');
  });

  test('keeps both ends of a range', () => {
    expect(
      yearlyTotal(money(30000, { max: 40000 }), { ...none, livingCost: money(12000) }).text,
    ).toBe('US$42,000–52,000');
  });

  test('reads "At least" and names an unknown part', () => {
    expect(yearlyTotal(null, { ...none, livingCost: money(12000) })).toMatchObject({
      text: 'At least US$12,000',
      gap: 'Tuition not published',
    });
  });

  test('never multiplies a monthly living cost', () => {
    expect(yearlyTotal(money(30000), { ...none, livingCostMonthly: money(1000) }).text).toBe(
      'At least US$30,000',
    );
  });

  test('is not published when no part is', () => {
    expect(yearlyTotal(null, none).text).toBe('Not published');
  });

  test('is an example when a part is', () => {
    expect(yearlyTotal(money(1, { scope: 'Example: Law' }), none).isExample).toBe(true);
  });
});

test.each([
  [6, 'Your 6.0 is below this'],
  [6.5, 'Your 6.5 meets it for some courses only'],
  [7, 'Your 7.0 meets this'],
])('IELTS %d against a minimum of 6.5–7.0 reads "%s"', (score, text) => {
  expect(checkScore(score, figure(6.5, { unit: 'band', max: 7 })).text).toBe(text);
});

test('a description holds only published size and ranks', () => {
  const facts = {
    students: figure(3932, { unit: 'count' }),
    internationalShare: figure(0.35),
    rankings: [{ body: 'QS', rank: figure(601, { unit: 'rank', max: 650 }) }],
  };
  expect(describeUniversity(facts)).toBe(
    'It has 3,932 students and an international share of 35% (A Publisher, 2026). In the world it is ranked 601–650 (QS 2026).',
  );
});
