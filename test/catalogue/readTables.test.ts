import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readTables } from '../../catalogue/readTables';

const TABLES = join(__dirname, '../../catalogue/tables');
const SOURCE = '2026,A Publisher,https://example.org/,page,a copy';
let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  cpSync(TABLES, folder, { recursive: true });
});

afterEach(() => rmSync(folder, { recursive: true }));

function writeFigures(...rows) {
  const header = 'university,field,value,value_max,scope,title,year,publisher,url,basis,read_from';
  writeFileSync(
    join(folder, 'figures.csv'),
    [header, `mit.edu,gradRate,0.9,,All,Facts,${SOURCE}`, ...rows].join('\n'),
  );
}

test.each([
  [
    'publisher is missing',
    'mit.edu,livingCost,1,,All,Facts,2026,,https://example.org/,page,a copy',
  ],
  ['url must be a web address', 'mit.edu,livingCost,1,,All,Facts,2026,MIT,,page,a copy'],
  ['year must be a year', 'mit.edu,livingCost,1,,All,Facts,,MIT,https://example.org/,page,a copy'],
  [
    'value is a rate, so it must be between 0 and 1',
    `mit.edu,acceptanceRate,4.6,,All,Facts,${SOURCE}`,
  ],
  ['value must be a plain number', `mit.edu,livingCost,"12,500",,All,Facts,${SOURCE}`],
  ['value must be a plain number', `mit.edu,livingCost,,,All,Facts,${SOURCE}`],
  ['value_max must be above the value', `mit.edu,livingCost,9,5,All,Facts,${SOURCE}`],
  [
    'university names an unknown university: nowhere.edu',
    `nowhere.edu,livingCost,1,,All,Facts,${SOURCE}`,
  ],
  ['field names an unknown field: rent', `mit.edu,rent,1,,All,Facts,${SOURCE}`],
  ['repeats an earlier row for mit.edu, gradRate', `mit.edu,gradRate,0.8,,All,Facts,${SOURCE}`],
])('refuses, naming file and row: %s', (message, row) => {
  writeFigures(row);
  expect(() => readTables(folder)).toThrow(`figures.csv, row 3: ${message}`);
});

test('refuses a Japanese university with no qualifying programme', () => {
  appendFileSync(
    join(folder, 'universities.csv'),
    'kobe-u.ac.jp,Kobe University,JP,Kobe,,,https://example.org/,\n',
  );
  expect(() => readTables(folder)).toThrow(
    'universities.csv, row 492: kobe-u.ac.jp has no open English-taught programme',
  );
});

test('a table saved with semicolons is refused for its header', () => {
  writeFileSync(join(folder, 'figures.csv'), 'university;field;value\nmit.edu;gradRate;0.9');
  expect(() => readTables(folder)).toThrow(
    'figures.csv, row 1: the comma-separated header has no university column',
  );
});

test('keeps only open programmes that need no Japanese', () => {
  const kinds = readTables(folder).programmes.map(row => `${row.status} ${row.japanese_required}`);
  expect(new Set(kinds)).toEqual(new Set(['open no', 'open language-classes']));
});

test('reads a table as a spreadsheet on Windows saves it', () => {
  const file = join(folder, 'living_costs.csv');
  writeFileSync(file, `\ufeff${readFileSync(file, 'utf8').replaceAll('\n', '\r\n')}\r\n`);
  expect(readTables(folder).livingCosts).toEqual(readTables(TABLES).livingCosts);
});
