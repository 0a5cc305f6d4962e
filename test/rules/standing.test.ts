import { balanceHint } from '../../src/rules/balance';
import { standingAt } from '../../src/rules/standing';
import { figure, student, university } from '../support/examples';

describe('the caution', () => {
  const cautionAt = (rate, fromAbroad, nationality = 'IN', scale = 100) =>
    standingAt(
      university({
        country: 'GB',
        acceptanceRate: figure(rate),
        acceptanceRateIntl: fromAbroad && figure(fromAbroad),
      }),
      student({ nationality, scale }),
    ).caution;

  test.each([
    [0.13, 'Admits only 13%'],
    [0.29, 'Admits only 29%'],
    [0.3, null],
  ])('on a Safety that admits %d is %s', (rate, caution) => {
    expect(cautionAt(rate, null)).toBe(caution);
  });

  test('uses a lower international rate for a foreigner', () => {
    expect(cautionAt(0.5, 0.21)).toBe('Admits only 21% from abroad');
  });

  test('ignores a higher international rate', () => {
    expect(cautionAt(0.2, 0.6)).toBe('Admits only 20%');
  });

  test('ignores the international rate for a national', () => {
    expect(cautionAt(0.5, 0.21, 'GB')).toBeNull();
  });

  test('is not needed on a Reach', () => {
    expect(cautionAt(0.2, null, 'IN', 70)).toBeNull();
  });

  test('marks a rate that covers example courses', () => {
    const sampled = university({ acceptanceRate: figure(0.24, { scope: 'Example: two degrees' }) });
    expect(standingAt(sampled, student({ scale: 90 })).caution).toBe(
      'Admits only 24% on example courses',
    );
  });
});

describe('the balance hint', () => {
  const [longShot, reach, match, safety, needsGrades, unavailable] = [
    'longShot',
    'reach',
    'match',
    'safety',
    'needsGrades',
    'unavailable',
  ].map(pool => ({ pool, caution: null }));
  const riskySafety = { pool: 'safety', caution: 'Admits only 21%' };
  const everyPool = [longShot, reach, match, safety];

  test('asks for a Safety until there is one', () => {
    expect(balanceHint([match], everyPool)).toMatchObject({
      text: 'No Safety yet.',
      action: 'safety',
    });
  });

  test('still warns when every Safety carries the caution', () => {
    expect(balanceHint([riskySafety, match, reach], everyPool).text).toBe(
      'Every Safety here turns most applicants down.',
    );
  });

  test('never sends the student to a pool that is empty for them', () => {
    expect(balanceHint([reach], [longShot, reach]).action).toBeNull();
  });

  test('says when nothing has an acceptance rate', () => {
    expect(balanceHint([unavailable], everyPool).text).toMatch('Nothing here can be pooled');
  });

  test('asks for grades when they are what is missing', () => {
    expect(balanceHint([needsGrades], [longShot, needsGrades]).action).toBe('addGrades');
  });

  test('asks for a Match once there is a Safety', () => {
    expect(balanceHint([safety, reach], everyPool).action).toBe('match');
  });

  test('is content with one of each', () => {
    expect(balanceHint([safety, match, reach], everyPool).isBalanced).toBe(true);
  });
});
