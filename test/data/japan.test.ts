import { detailOf } from '../../src/data/details';
import { findUniversity, UNIVERSITIES } from '../../src/data/universities';

const japanese = UNIVERSITIES.filter(({ country }) => country === 'JP');

test('every Japanese university has an English-taught programme', () => {
  expect(japanese.filter(university => detailOf(university).programmes.length > 0)).toHaveLength(
    35,
  );
});

test('a law degree taught in Japanese is not among a university’s subjects', () => {
  expect(findUniversity('waseda.jp').subjects).not.toContain('Law');
});

test('subject rankings show only for subjects taught in English', () => {
  const ranked = detailOf(findUniversity('waseda.jp')).subjectRankings.map(({ name }) => name);
  expect(ranked).toContain('Economics & Econometrics');
  expect(ranked).not.toContain('Law');
});
