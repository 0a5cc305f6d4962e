import { screen } from '@testing-library/react-native';
import { addOffer, launch, tap, type } from '../support/drive';
import { RATES } from '../support/examples';

async function addPoundAndCanadianOffers() {
  await addOffer('Imperial College London', 3, { Tuition: '30,000', Housing: '10,000' });
  await addOffer('University of Toronto', 4, { Tuition: '40,000', Housing: '10,000' });
}

test('7. With cached rates, offers in GBP and CAD compare in USD with the rates’ date', async () => {
  const phone = await launch({
    profile: { displayCurrency: 'USD' },
    rateCache: { ...RATES, fetchedAt: '2027-01-06T08:00:00.000Z' },
  });
  phone.rates.goOffline();
  await addPoundAndCanadianOffers();

  await tap('Compare');
  expect(screen.getByText('US$150,000')).toBeVisible();
  expect(screen.getByText('US$160,000')).toBeVisible();
  expect(screen.getByText(/rates of 6 Jan 2027/i)).toBeVisible();
});

test('8. Offline with no cache, Compare says "Rates unavailable" and keeps each currency', async () => {
  const phone = await launch();
  phone.rates.goOffline();
  await addPoundAndCanadianOffers();

  await tap('Compare');
  expect(screen.getAllByText('Rates unavailable')[0]).toBeVisible();
  expect(screen.getByText('£120,000')).toBeVisible();
  expect(screen.getByText('CA$200,000')).toBeVisible();
});

test('12. In What-If, 5,000 more grant on a four-year offer takes 20,000 off', async () => {
  await launch();
  await addOffer('Purdue University', 4, { Tuition: '30000', Housing: '20000', Grant: '4000' });
  await tap('What-If');
  expect(screen.getByText('US$184,000')).toBeVisible();

  await type('Grant a year', '9000');
  expect(screen.getByText('US$164,000')).toBeVisible();
  expect(screen.getByText('−US$20,000')).toBeVisible();
});
