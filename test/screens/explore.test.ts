import { screen } from '@testing-library/react-native';
import {
  choose,
  control,
  controls,
  labelOf,
  launch,
  openTab,
  search,
  tap,
  type,
} from '../support/drive';
import { overall } from '../support/examples';

const rows = () => controls(/, tuition /).map(labelOf);
let phone;

beforeEach(async () => {
  phone = await launch({
    profile: { nationality: 'IN', displayCurrency: 'USD', ...overall('ib', '38') },
  });
  await openTab('Explore');
});

async function filterBy(name, option, role = 'checkbox') {
  await tap(`${name} filter`);
  await tap(option, role);
  await tap('Close');
}

async function setCeiling(text) {
  await tap('Tuition filter');
  await type('Most tuition a year', text);
  await tap('Close');
}

test('starts with all 490, by QS rank, and says whose tuition it shows', () => {
  expect(screen.getByText('490 found · Tuition for a national of India')).toBeVisible();
  expect(rows()[0]).toMatch(/^Massachusetts Institute of Technology/);
});

test('a row carries its pool, caution and example mark', async () => {
  await search('imperial');
  expect(control('Imperial College London')).toHaveTextContent(
    /Match£44,850–47,800 a yearAdmits only 21% from abroadExample courses/,
  );
});

test('a near figure appears under its own name, below "Not published"', async () => {
  await search('university of arizona');
  expect(control('University of Arizona')).toHaveTextContent(
    /Not published.*Out-of-State tuition: US\$43,068/,
  );
});

test('each option counts what the other filters leave', async () => {
  await filterBy('Country', 'Japan');
  await tap('Pool filter');
  expect(control('Pool unavailable', 'checkbox')).toHaveTextContent(/33$/);
});

test('choosing Japan says what is covered', async () => {
  await filterBy('Country', 'Japan');
  expect(
    screen.getByText('In Japan we list only bachelor’s degrees taught in English.'),
  ).toBeVisible();
});

test('Law does not find a Japanese university that teaches it only in Japanese', async () => {
  await filterBy('Subject', 'Law', 'radio');
  await search('waseda');
  expect(screen.getByText('No universities found')).toBeVisible();
});

test('a search for an unlisted Japanese university says why', async () => {
  await search('hitotsubashi');
  expect(
    screen.getByText(
      /^Hitotsubashi University is not listed. Most undergraduate courses are taught in Japanese/,
    ),
  ).toBeVisible();
});

test('a range that passes a ceiling by its low end says some rates are higher', async () => {
  await search('imperial');
  await setCeiling('57 000');
  expect(control('Imperial College London')).toHaveTextContent(/Some rates are higher/);
});

test('those a ceiling leaves out as unknown are counted and can be shown', async () => {
  await search('reading');
  await setCeiling('90,000');
  expect(screen.getByText('1 left out because their tuition is not published.')).toBeVisible();

  await tap('Show them');
  expect(control('University of Reading')).toBeVisible();
});

test('rates are asked for only once the tuition filter opens', async () => {
  expect(phone.rates.fetchRates).not.toHaveBeenCalled();
  await tap('Tuition filter');
  expect(screen.getByText('Rates of 6 Jan 2027')).toBeVisible();
});

test('Clear removes every filter', async () => {
  await filterBy('Country', 'Japan');
  await filterBy('Pool', 'Match');
  await tap('Clear filters');
  expect(screen.getByText(/^490 found/)).toBeVisible();
});

test('sorting by name brings the As to the top', async () => {
  await tap('Sort');
  await choose('Name, A to Z');
  expect(control('Amherst College')).toBeVisible();
});
