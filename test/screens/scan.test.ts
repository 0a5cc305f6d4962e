import { screen } from '@testing-library/react-native';
import { storedOn } from '../fakes/fakePhone';
import { choose, control, field, launch, openTab, restart, tap, type } from '../support/drive';

const LETTER = ['Tuition fee    £26,000', 'Merit Scholarship    £4,000'].map(text => ({ text }));
let phone;

beforeEach(async () => {
  phone = await launch();
  phone.recogniseText.mockResolvedValue(LETTER);
  await openTab('Offers');
  await tap('Add offer');
});

async function scanAndUseAll() {
  await tap('Scan');
  await tap('Use it');
  await tap('Use it');
}

test('a proposal shows its line, and fills nothing by itself', async () => {
  await tap('Use a photo');
  expect(screen.getByText('“Tuition fee £26,000”')).toBeVisible();
  expect(field('Tuition')).toHaveDisplayValue('');
});

test('proposals are edited or skipped one by one', async () => {
  await tap('Scan');
  await type('Amount for one year', '26,500');
  await tap('Use it');
  await tap('Skip');
  expect(field('Tuition')).toHaveDisplayValue('26,500');
  expect(field('Grant')).toHaveDisplayValue('');
});

test('an amount brings the letter’s currency with it, after a warning', async () => {
  await type('University', 'Clark University');
  await tap('Scan');
  expect(screen.getByText(/^The letter is in GBP/)).toBeVisible();
  await tap('Use it');
  expect(control('Currency', 'combobox')).toHaveAccessibilityValue({ text: /^GBP/ });
});

test('nothing is saved until the offer is', async () => {
  await scanAndUseAll();
  expect((await storedOn(phone)).offers.items).toEqual([]);
});

test.each([
  ['a letter with no amounts', async () => [{ text: 'Congratulations on your place' }]],
  ['a picture that cannot be read', () => Promise.reject(new Error('failed'))],
])('%s gives "No amounts found"', async (_name, recognise) => {
  phone.recogniseText.mockImplementation(recognise);
  await tap('Scan');
  expect(screen.getByText('No amounts found')).toBeVisible();
});

test('the picture is deleted unless it is kept', async () => {
  await scanAndUseAll();
  await tap('Delete picture');
  expect([phone.pickers.copies.size, phone.vault.files.size]).toEqual([0, 0]);
});

test('leaving in mid-scan deletes the picture too', async () => {
  await tap('Scan');
  await tap('Back');
  expect(phone.pickers.copies.size).toBe(0);
});

test('a picture left by an app that was killed goes at the next launch', async () => {
  phone.pickers.copies.add('file:///cache/left.jpg');
  await restart(phone);
  expect(phone.pickers.copies.size).toBe(0);
});

test('a kept picture goes in the vault, attached to the offer', async () => {
  await type('University', 'North College');
  await choose('3');
  await scanAndUseAll();
  await tap('Keep it');
  await tap('Save offer');
  expect(await storedOn(phone)).toMatchObject({
    documents: [{ id: 'id-1', name: 'North College letter', type: 'offer' }],
    offers: { items: [{ tuition: 26000, grant: 4000, documentId: 'id-1' }] },
  });
});
