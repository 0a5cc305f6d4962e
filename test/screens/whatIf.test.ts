import { fireEvent, screen } from '@testing-library/react-native';
import { storedOn } from '../fakes/fakePhone';
import { choose, control, field, launch, openTab, tap, type } from '../support/drive';
import { offer, RATES } from '../support/examples';

const offers = [
  offer({ universityName: 'North', currency: 'GBP', years: 3, tuition: 30000, housing: 10000 }),
  offer({ universityName: 'South', tuition: 30000, housing: 12000 }),
];
let phone;

beforeEach(async () => {
  phone = await launch({ offers });
  await openTab('Offers');
});

test('names the rate at which the two cheapest are level', async () => {
  await tap('What-If');
  expect(
    screen.getByText('North is lowest, by US$18,000. Level with South at 1 GBP = 1.400 USD.'),
  ).toBeVisible();
});

test('a slider changes the order', async () => {
  await tap('What-If');
  fireEvent(field('1 GBP, slider'), 'valueChange', 1.5);
  expect(screen.getByText(/^South is now lowest, by US\$12,000/)).toBeVisible();
});

test('a typed rate works offline with no cache', async () => {
  phone.rates.goOffline();
  await tap('What-If');
  await type('1 GBP', '1,300');
  expect(control('North costs US$156,000', 'img')).toBeVisible();
});

test('one offer keeps its change while another is edited', async () => {
  await tap('What-If');
  await type('Grant a year', '4000');
  await choose('South');
  await type('Living cost a year', '0');
  expect(screen.getByText('−US$15,000')).toBeVisible();
  expect(screen.getByText('−US$48,000')).toBeVisible();
});

test('unreadable text gets a message and counts for nothing', async () => {
  await tap('What-If');
  await type('Grant a year', '5');
  await type('Grant a year', '5k');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter one amount/);
  expect(control('North costs US$150,000', 'img')).toBeVisible();
});

test('a grant above the costs says by how much it exceeds them', async () => {
  await tap('What-If');
  await choose('South');
  await type('Grant a year', '43000');
  expect(screen.getByText('Grants exceed these costs by US$4,000')).toBeVisible();
});

test('Reset puts the boxes and the totals back', async () => {
  await tap('What-If');
  await type('Grant a year', '4000');
  await tap('Reset');
  expect(field('Grant a year')).toHaveDisplayValue('0');
  expect(control('North costs US$150,000', 'img')).toBeVisible();
});

test('a scenario writes to neither the offers nor the rate cache', async () => {
  await tap('What-If');
  await type('Grant a year', '4000');
  await type('1 GBP', '2');
  expect(await storedOn(phone)).toMatchObject({ offers: { items: offers }, rateCache: RATES });
});

test.each(['Compare', 'What-If', 'Aid Optimizer'])(
  'changing an offer’s years changes %s',
  async view => {
    await tap('South');
    await choose('2');
    await tap('Save offer');
    await tap(view);
    expect(screen.getByText('US$84,000')).toBeVisible();
  },
);
