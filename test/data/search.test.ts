import { searchUniversities, searchUnlisted } from '../../src/data/search';
import { UNIVERSITIES } from '../../src/data/universities';

const first = query => searchUniversities(query)[0]?.id;

test.each([
  ['toronto', 'utoronto.ca'],
  ['mit', 'mit.edu'],
  ['UCLA', 'ucla.edu'],
  ['u.c.l.a.', 'ucla.edu'],
  ['ucl', 'ucl.ac.uk'],
  ['texas a & m', 'tamu.edu'],
  ['texas a and m', 'tamu.edu'],
  ['st. andrews', 'st-andrews.ac.uk'],
  ['saint andrews', 'st-andrews.ac.uk'],
  ['zurich', 'ethz.ch'],
  ['ZÜRICH', 'ethz.ch'],
  ['早稲田', 'waseda.jp'],
  ['ｗａｓｅｄａ', 'waseda.jp'],
  ['  london   imperial ', 'imperial.ac.uk'],
  ['kings college', 'kcl.ac.uk'],
  ['king’s college', 'kcl.ac.uk'],
  ['the university of edinburgh', 'ed.ac.uk'],
  ['clark', 'clarku.edu'],
  ['oxf', 'ox.ac.uk'],
])('"%s" finds %s first', (query, id) => {
  expect(first(query)).toBe(id);
});

test.each([
  ['edinburg', 'ed.ac.uk'],
  ['standford', 'stanford.edu'],
  ['harvrad', 'harvard.edu'],
  ['prinston', undefined],
  ['princton', 'princeton.edu'],
  ['kambridge', 'cam.ac.uk'],
  ['univeristy of melbourne', 'unimelb.edu.au'],
])('one slip and no more is forgiven: "%s" finds %s', (query, id) => {
  expect(first(query)).toBe(id);
});

test('every university comes first for its own name', () => {
  expect(UNIVERSITIES.filter(({ id, name }) => first(name) !== id)).toEqual([]);
});

test('a blank query finds all 490', () => {
  expect(searchUniversities('  ')).toHaveLength(490);
});

test.each([
  ['hitotsubashi', ['Hitotsubashi University']],
  ['kobe', ['Kobe University']],
  ['tokyo university of science', ['Tokyo University of Science']],
  ['university', []],
  ['', []],
])('"%s" names %j as not listed', (query, names) => {
  expect(searchUnlisted(query).map(({ name }) => name)).toEqual(names);
});
