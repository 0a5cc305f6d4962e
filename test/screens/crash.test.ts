import { screen } from '@testing-library/react-native';
import { launch, openTab, tap } from '../support/drive';
import { vaultDocument } from '../support/examples';

const FAULT = new Error('A view failed');
let phone;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  phone = await launch({ documents: [vaultDocument()] });
  phone.vault.files.add('letter.pdf');
  phone.PdfView.mockImplementation(() => {
    throw FAULT;
  });
  await openTab('Profile');
  await tap('Document Vault');
  await tap('Offer letter');
});

test('a screen that throws is reported', () => {
  expect(phone.crashReporter.record.mock.calls).toEqual([[FAULT]]);
});

test('the student can start again from the Path', async () => {
  await tap('Back to the start');
  expect(screen.getByText('Your path to university')).toBeVisible();
});
