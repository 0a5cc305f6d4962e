import { screen } from '@testing-library/react-native';
import { storedOn } from '../fakes/fakePhone';
import { choose, control, field, launch, openTab, pick, tap, type } from '../support/drive';
import { offer, shortlistOf } from '../support/examples';

async function open(row, saved) {
  const phone = await launch(saved);
  await openTab('Offers');
  await tap(row);
  return phone;
}

test('an offer may name a university outside the catalogue', async () => {
  await open('Add offer');
  await type('University', ' École <du> Nord ');
  await pick('Currency', 'EUR · Euro');
  await choose('3');
  await type('Tuition', '12.500');
  await type('Housing', '0');
  await tap('Save offer');
  expect(control('École <du> Nord')).toHaveTextContent(/€37,500 over 3 years/);
});

test('blank housing is saved as unknown, and blank fees as none', async () => {
  const phone = await open('Add offer', { shortlist: shortlistOf('waseda.jp') });
  await tap('Waseda');
  await choose('4');
  await tap('Save offer');
  expect((await storedOn(phone)).offers.items).toMatchObject([
    { currency: 'JPY', housing: null, fees: 0 },
  ]);
});

test('picking a university does not change the currency of amounts already typed', async () => {
  await open('North College', { offers: [offer({ tuition: 9000 })] });
  await type('University', 'toronto');
  await tap('University of Toronto');
  expect(control('Currency', 'combobox')).toHaveAccessibilityValue({ text: /^USD/ });
});

test('a published figure is a hint and never fills the field', async () => {
  await open('Add offer', { shortlist: shortlistOf('mit.edu') });
  await tap('MIT');
  expect(control('Published: US$22,194 a year')).toHaveTextContent(
    /On-campus food and housing.*2026-27/,
  );
  expect(field('Housing')).toHaveDisplayValue('');
});

test('an offer whose grant is above its costs says so in the list', async () => {
  await open('North College', { offers: [offer({ tuition: 1000 })] });
  await type('Grant', '1500');
  await tap('Save offer');
  expect(control('North College')).toHaveTextContent(/Grants exceed these costs by US\$2,000/);
});

test('the length of the degree must be chosen', async () => {
  await open('Add offer');
  await type('University', 'Clark University');
  await tap('Save offer');
  expect(screen.getByText('Choose how many years the degree takes.')).toBeVisible();
});

test('an unreadable amount is not saved, and stays as typed', async () => {
  await open('North College', { offers: [offer()] });
  await type('Grant', '5k');
  await tap('Save offer');
  expect(screen.getByText(/^Enter one amount in digits/)).toBeVisible();
  expect(field('Grant')).toHaveDisplayValue('5k');
});

test('saving an untouched offer changes nothing', async () => {
  const saved = offer({ currency: 'INR', tuition: 1250000.5, housing: null, loan: 100 });
  const phone = await open('North College', { offers: [saved] });
  await tap('Save offer');
  expect((await storedOn(phone)).offers.items).toEqual([saved]);
});

test('going back with unsaved changes asks, and Keep editing keeps them', async () => {
  await open('Add offer');
  await type('Tuition', '100');
  await tap('Back');
  await tap('Keep editing');
  expect(field('Tuition')).toHaveDisplayValue('100');
});

test('Leave drops unsaved changes', async () => {
  await open('Add offer');
  await type('Tuition', '100');
  await tap('Back');
  await tap('Leave');
  expect(screen.getByText('No offers yet')).toBeVisible();
});

test('deleting the chosen offer takes the choice with it', async () => {
  const phone = await open('North College', { offers: [offer()], chosenId: 'offer' });
  await tap('Delete offer');
  await tap('Delete');
  expect(screen.getByText('No offers yet')).toBeVisible();
  expect((await storedOn(phone)).offers).toEqual({ items: [], chosenId: null });
});
