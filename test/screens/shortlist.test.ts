import { screen } from '@testing-library/react-native';
import { control, launch, openTab, search, tap, type } from '../support/drive';
import { overall, shortlistOf } from '../support/examples';

beforeEach(async () => {
  await launch({
    profile: { nationality: 'IN', ...overall('ib', '38') },
    shortlist: shortlistOf('mit.edu', 'waseda.jp', 'utoronto.ca', 'imperial.ac.uk'),
  });
  await openTab('Shortlist');
});

test('each pool has its count', () => {
  expect(screen.getAllByRole('img').map(tile => tile.props['aria-label'])).toEqual([
    'Long Shot: 1',
    'Reach: 0',
    'Match: 2',
    'Safety: 0',
  ]);
});

test('changed grades move a university at once', async () => {
  await openTab('Profile');
  await tap('Grades and tests');
  await type('Total out of 45, with core points', '39');
  await tap('Save');
  await openTab('Shortlist');
  expect(control('Safety: 2', 'img')).toBeVisible();
});

test('the hint opens Explore on the missing pool, without an earlier search', async () => {
  await search('waseda');
  await openTab('Shortlist');
  await tap('Find a Safety');
  expect(control('Pool filter, Safety')).toBeVisible();
  expect(screen.getByLabelText('Search universities')).toHaveDisplayValue('');
});

test('a removal can be undone', async () => {
  await tap('Take Waseda University off the shortlist');
  expect(control('Match: 1', 'img')).toBeVisible();

  await tap('Undo');
  expect(control('Waseda University')).toBeVisible();
});

test('side by side takes three and no more', async () => {
  await tap('Side by side');
  await tap('Toronto', 'checkbox');
  expect(control('Acceptance rate at Toronto, Not published')).toBeVisible();
  expect(control('Imperial', 'checkbox')).toBeDisabled();
});

test('a side-by-side cell opens its source', async () => {
  await tap('Side by side');
  await tap('Acceptance rate at MIT');
  expect(screen.getByText(/^1,334 of 29,281 first-year applicants/)).toBeVisible();
});
