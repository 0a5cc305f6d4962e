import * as fc from 'fast-check';
import { explainPool } from '../../src/rules/explainPool';
import { rangeOf } from '../../src/rules/grades/line';
import { scaleFor } from '../../src/rules/grades/scale';
import { GRADING_SYSTEMS } from '../../src/rules/grades/systems';
import { poolFor, POOLS } from '../../src/rules/pools';

test('IB 38 at an acceptance rate of 0.40 is a Safety', () => {
  expect(poolFor((38 / 45) * 100, 0.4)).toBe('safety');
});

test.each([
  [34.99, 'longShot'],
  [35, 'reach'],
  [54.99, 'reach'],
  [55, 'match'],
  [70, 'match'],
  [70.01, 'safety'],
])('against a difficulty of 60, a scale of %d is %s', (scale, pool) => {
  expect(poolFor(scale, 0.4)).toBe(pool);
});

test.each([
  [0.0999, 'longShot'],
  [0.1, 'match'],
  [0, 'longShot'],
])('with perfect grades, a rate of %d is %s', (rate, pool) => {
  expect(poolFor(100, rate)).toBe(pool);
});

test.each([
  [null, 'unavailable'],
  [0.05, 'longShot'],
  [0.5, 'needsGrades'],
])('without grades, a rate of %s is %s', (rate, pool) => {
  expect(poolFor(null, rate)).toBe(pool);
});

test('GPA 2.2 at 0.55 is a gap of exactly 10, so a Match', () => {
  expect(poolFor((2.2 / 4) * 100, 0.55)).toBe('match');
});

/** Pairs of grades in a system, the weaker first. */
function gradePairs(id, system) {
  const pair = (arbitrary, strength) =>
    fc.tuple(arbitrary, arbitrary).map(two => [...two].sort((a, b) => strength(a) - strength(b)));
  if (system.kind === 'letters') {
    return pair(fc.constantFrom(...system.grades), ([, points]) => points).map(two =>
      two.map(([grade]) => grade),
    );
  }
  const { lowest, highest } = rangeOf(system.line);
  const parts = id === 'ib' ? 1 : 20;
  const result = fc.integer({ min: lowest * parts, max: Math.round(highest * parts) });
  return pair(result, value => (id === 'abitur' ? -value : value)).map(two =>
    two.map(value => String(value / parts)),
  );
}

test.each(Object.entries(GRADING_SYSTEMS))(
  'in %s, better grades never give a harder pool',
  (id, system) => {
    const length =
      system.kind === 'overall' ? { minLength: 1, maxLength: 1 } : { minLength: 3, maxLength: 8 };
    fc.assert(
      fc.property(fc.array(gradePairs(id, system), length), fc.nat(1000), (pairs, permille) => {
        const [weaker, better] = [0, 1].map(side => {
          const scale = scaleFor(
            id,
            pairs.map(pair => ({ subject: '', grade: pair[side] })),
          );
          return POOLS.indexOf(poolFor(scale, permille / 1000));
        });
        expect(weaker).not.toBe(-1);
        expect(better).toBeGreaterThanOrEqual(weaker);
      }),
      { seed: 14, numRuns: 200 },
    );
  },
);

describe('the explanation', () => {
  test('gives the arithmetic and where the next pool starts', () => {
    expect(explainPool(84.44, 0.2341, 'ib')).toBe(
      'It admits 23.4%, so its difficulty is 76.6. You are 7.8 above that. Safety starts above 86.6 (IB 39).',
    );
  });

  test('names no grades for a system graded by subject', () => {
    expect(explainPool(50, 0.4, 'a-level')).toMatch(/10.0 below that. Match starts at 55.0.$/);
  });

  test('says when the next pool is beyond any grades', () => {
    expect(explainPool(95, 0.1, 'ib')).toMatch('No grades make it a Safety.');
  });

  test('says that no grades change a rate under 10%', () => {
    expect(explainPool(100, 0.0456, 'ib')).toMatch('no grades change this');
  });

  test('says why there is no pool without a rate', () => {
    expect(explainPool(90, null, 'ib')).toMatch('None of our sources gives its acceptance rate');
  });
});
