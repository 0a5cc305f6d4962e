import { screen } from '@testing-library/react-native';
import { addOffer, launch, tap } from '../support/drive';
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
