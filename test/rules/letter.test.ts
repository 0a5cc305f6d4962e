import * as fc from 'fast-check';
import { proposeAmounts } from '../../src/rules/letter/proposeAmounts';
import LETTERS from '../fixtures/letters.json';

// The letters are invented, model-written and model-labelled, then printed and read by Tesseract.

const valuesIn = lines =>
  Object.fromEntries(
    Object.entries(proposeAmounts(lines).amounts).map(([field, { value }]) => [field, value]),
  );
const read = (...rows) => valuesIn(rows.map(text => ({ text })));
const [TABLE] = LETTERS;
const reframed = change => TABLE.lines.map(({ text, frame }) => ({ text, frame: change(frame) }));

test.each(LETTERS)('reads the letter "$name"', ({ lines, currency, perYear }) => {
  expect([proposeAmounts(lines).currency, valuesIn(lines)]).toEqual([currency, perYear]);
});

test.each([-0.05, 0.05])('a photo tilted by a slope of %d reads the same', slope => {
  expect(
    valuesIn(
      reframed(frame => ({ ...frame, top: frame.top + slope * (frame.left + frame.width / 2) })),
    ),
  ).toEqual(TABLE.perYear);
});

test.each([
  [
    'left',
    ({ left, top, width, height }) => ({
      left: top,
      top: 2000 - left - width,
      width: height,
      height: width,
    }),
  ],
  [
    'right',
    ({ left, top, width, height }) => ({
      left: 2000 - top - height,
      top: left,
      width: height,
      height: width,
    }),
  ],
])('frames turned 90° to the %s read the same', (_way, turn) => {
  expect(valuesIn(reframed(turn))).toEqual(TABLE.perYear);
});

test('a sum comes with every line it was made from', () => {
  expect(proposeAmounts(TABLE.lines).amounts.housing.lines).toEqual([
    'Housing $4,450 $4,450 $8,900',
    'Food $3,120 $3,120 $6,240',
  ]);
});

test.each([
  [
    'You will pay $30,000 for tuition, $900 in fees and $12,000 for room and board.',
    { tuition: 30000, fees: 900, housing: 12000 },
  ],
  ['You have a scholarship of $80,000, or $20,000 a year.', { grant: 20000 }],
  ['We raised your grant from $5,000 to $7,000 a year.', { grant: 7000 }],
  ['Tuition is HK$198,000 (about US$25,385) per annum.', { tuition: 198000 }],
  ['The tuition fee is Rs. 9.6 lakh per annum.', { tuition: 960000 }],
  ['Your room is £180 a week for 40 weeks.', { housing: 7200 }],
])('reads "%s"', (sentence, amounts) => {
  expect(read(sentence)).toEqual(amounts);
});

test.each([
  ['a semester’s amount, with no count of semesters', ['Tuition is $9,000 per semester.']],
  [
    'two rates, with neither marked as the student’s',
    ['Resident tuition    $9,000', 'Nonresident tuition    $27,000'],
  ],
  [
    'grants, when an unknown row may be another',
    ['Pell Grant    $5,000', 'Hartwell Fund    $9,000'],
  ],
  ['digits that make no number', ['Tuition    $31,20,0']],
  ['an award that is only possible', ['You may be eligible for a scholarship of up to $10,000.']],
])('proposes nothing for %s', (_case, rows) => {
  expect(read(...rows)).toEqual({});
});

test('any jumble of lines gives real amounts or none', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(
        LETTERS.flatMap(({ lines }) => lines),
        { maxLength: 40 },
      ),
      lines => {
        expect(
          Object.values(valuesIn(lines)).filter(value => !(value >= 0 && value < Infinity)),
        ).toEqual([]);
      },
    ),
    { seed: 24 },
  );
});
