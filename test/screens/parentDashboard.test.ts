import { screen } from '@testing-library/react-native';
import { labelOf, launch, openTab, tap } from '../support/drive';
import { deadline, offer, overall, RATES, shortlistOf } from '../support/examples';

beforeEach(async () => {
  await launch({
    profile: { ...overall('ib', '38'), yearlyBudget: { amount: 40000, currency: 'USD' } },
    shortlist: shortlistOf('mit.edu'),
    deadlines: [
      deadline({ title: 'Far off', due: '2027-02-07' }),
      deadline({ title: 'Soon' }),
      deadline({ title: 'Late', due: '2027-01-01' }),
    ],
    offers: [
      offer({ universityName: 'North', currency: 'GBP', tuition: 36000 }),
      offer({ universityName: 'South', tuition: 100, housing: null }),
    ],
    chosenId: 'North',
    rateCache: { ...RATES, fetchedAt: '2027-01-06T08:00:00.000Z' },
  });
  await openTab('Profile');
  await tap('Parent Dashboard');
});

test('its only control is Back', () => {
  expect(
    screen.getAllByRole(/button|tab|radio|checkbox|switch|combobox|link/).map(labelOf),
  ).toEqual(['Back']);
});

test('it lists what is overdue, then the next 30 days', () => {
  expect(screen.getAllByText(/^(Far off|Soon|Late)$/).map(text => text.props.children)).toEqual([
    'Late',
    'Soon',
  ]);
});

test.each([
  'US$5,000 a year over your budget',
  'At least US$400',
  'Housing is missing.',
  'Rates of 6 Jan 2027',
  'No Safety yet.',
  'Your child has chosen North.',
])('it shows "%s"', text => {
  expect(screen.getByText(text)).toBeVisible();
});
