import { screen } from '@testing-library/react-native';
import { choose, control, launch, openTab, tap, type } from '../support/drive';
import { offer } from '../support/examples';

const north = offer({
  universityName: 'North',
  currency: 'GBP',
  years: 3,
  tuition: 30000,
  housing: 12000,
  grant: 2000,
});
const south = offer({ universityName: 'South', tuition: 30000, housing: 10000, loan: 5500 });
const west = offer({ universityName: 'West', tuition: 1000, housing: null });
let phone;

beforeEach(async () => {
  phone = await launch({
    offers: [west, south, north],
    profile: { yearlyBudget: { amount: 45000, currency: 'USD' } },
  });
  await openTab('Offers');
});

describe('with rates', () => {
  beforeEach(() => tap('Compare'));

  test('the verdict names the lowest complete offer and its margin', () => {
    expect(screen.getByText('Lowest net cost of your complete offers')).toBeVisible();
    expect(screen.getByText('North, by US$10,000')).toBeVisible();
  });

  test('per year can give another answer', async () => {
    await openTab('Per year');
    expect(screen.getByText('South, by US$10,000 a year')).toBeVisible();
  });

  test('an offer opens to its arithmetic', async () => {
    await tap('Show the sum, North');
    expect(screen.root).toHaveTextContent(
      /Tuition£30,000Housing£12,000Grant−£2,000Each year£40,000Over 3 years£120,000At 1 GBP ≈ 1.250 USDUS\$150,000/,
    );
  });

  test('each offer is set against the budget', () => {
    expect(screen.getByText('US$5,000 a year over your budget')).toBeVisible();
    expect(screen.getByText('Within budget')).toBeVisible();
  });

  test('an incomplete offer links to its missing field, and is ranked once that is filled', async () => {
    await tap('Add housing, West');
    await type('Housing', '9000');
    await tap('Save offer');
    expect(screen.getByText('West, by US$110,000')).toBeVisible();
  });

  test('a choice shows on Offers and can be undone there', async () => {
    await tap('Choose an offer');
    await choose('South');
    await tap('Back');
    expect(control('South')).toHaveTextContent(/Chosen/);

    await tap('Undo');
    expect(control('South')).not.toHaveTextContent(/Chosen/);
  });
});

test('after a failure, Try again fetches the rates', async () => {
  phone.rates.goOffline();
  await tap('Compare');
  phone.rates.goOnline();
  await tap('Try again');
  expect(screen.getByText('Rates of 6 Jan 2027')).toBeVisible();
});
