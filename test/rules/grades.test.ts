import { describeResults, weakestResultThat } from '../../src/rules/grades/results';
import { readGrade, scaleFor } from '../../src/rules/grades/scale';
import { GRADING_SYSTEMS } from '../../src/rules/grades/systems';

const graded = text => text.split(' ').map(grade => ({ subject: '', grade }));

test.each([
  ['us-gpa', '3.6', 90],
  ['ib', '38', 84.44],
  ['a-level', 'A* A B', 89.33],
  ['hkdse', '5** 5* 5 4 3', 80.6],
  ['irish-lc', 'H1 H2 H3 H4 O1 O2', 72.17],
  ['scottish-highers', 'AH-A A A B C', 82.8],
  ['atar', '92.5', 81.5],
  ['canada', '90 90 90 80 80 80', 79],
  ['india', '95 90 90 75 75', 82.8],
  ['abitur', '1,3', 94],
  ['french-bac', '15,5', 91.75],
  ['vwo', '8 8 7 7 7,5 9', 85.83],
  ['singapore-a-level', 'A A B', 88],
  ['japan-hyotei', '4.5', 90],
])('%s %s is %d on the scale', (system, grades, scale) => {
  expect(scaleFor(system, graded(grades))).toBeCloseTo(scale, 2);
});

test('only the best subjects count', () => {
  expect(scaleFor('a-level', graded('E A A A'))).toBe(90);
});

test('three subjects are averaged even where more could count', () => {
  expect(scaleFor('india', graded('90 90 90'))).toBe(88);
});

test('two subjects give no scale', () => {
  expect(scaleFor('a-level', graded('A* A*'))).toBeNull();
});

test('a percentage may be typed with its sign', () => {
  expect(readGrade(GRADING_SYSTEMS.india, ' 90 % ')).toEqual({ points: 88 });
});

test.each([
  ['us-gpa', '4.4', 'A GPA above 4 is weighted. Enter your unweighted GPA.'],
  ['ib', '46', 'Enter a number from 0 to 45.'],
  ['ib', '38.5', 'Enter a whole number.'],
  ['abitur', '0.9', 'Enter a number from 1 to 4.'],
  ['india', 'A1', 'Enter a number from 0 to 100.'],
  ['a-level', '', 'Pick a grade.'],
])('%s "%s" is refused with its reason', (system, grade, problem) => {
  expect(readGrade(GRADING_SYSTEMS[system], grade)).toEqual({ problem });
});

test('results are described by the grades that count', () => {
  expect(describeResults('a-level', graded('B A* A C'))).toBe('A-Levels A*, A, B');
});

test.each([
  ['ib', 'IB 39'],
  ['us-gpa', 'GPA 3.47'],
  ['abitur', 'Abitur 1.6'],
  ['atar', 'ATAR 95.25'],
  ['a-level', null],
])('in %s, the weakest result above 86.6 is %s', (system, result) => {
  expect(weakestResultThat(system, points => points > 86.6)).toBe(result);
});
