import { publishedDeadlinesOf, suggestDeadlines } from '../../src/data/publishedDeadlines';
import { findUniversity } from '../../src/data/universities';

const ucasDates = id =>
  publishedDeadlinesOf(findUniversity(id))
    .filter(({ title }) => title === 'UCAS application')
    .map(({ due }) => due);

test('a university takes its country’s date', () => {
  expect(ucasDates('bristol.ac.uk')).toEqual(['2027-01-13']);
});

test('its own date wins over its country’s of the same title', () => {
  expect(ucasDates('ox.ac.uk')).toEqual(['2026-10-15']);
});

test('a date that has passed is not suggested', () => {
  expect(suggestDeadlines([findUniversity('bristol.ac.uk')], [], '2027-01-14')).toEqual([]);
});
