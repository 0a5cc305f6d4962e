import { act, screen } from '@testing-library/react-native';
import { storedOn } from '../fakes/fakePhone';
import { choose, control, field, launch, openTab, pick, tap, type } from '../support/drive';
import { offer } from '../support/examples';

const PDF = {
  uri: 'file:///cache/a1',
  name: 'Year 12 report.pdf',
  mime: 'application/pdf',
  bytes: 50e6,
};
let phone;

beforeEach(async () => {
  phone = await launch({ offers: [offer()] });
  await openTab('Offers');
  await tap('Document Vault');
});

async function addFile(overrides) {
  phone.pickers.next = { kind: 'picked', file: { ...PDF, ...overrides } };
  await tap('Add a file');
}

test('an import takes a type and a university', async () => {
  await addFile();
  await choose('Transcript');
  await pick('University', 'Waseda University');
  await tap('Save details');
  expect(control('Year 12 report')).toHaveTextContent(/Transcript · Waseda/);
});

test('the file is kept under a generated name, and the picker’s copy goes', async () => {
  await addFile({ mime: null });
  expect([[...phone.vault.files], [...phone.pickers.copies]]).toEqual([['id-1.pdf'], []]);
});

test.each([
  [/over 50 MB/, { bytes: 50e6 + 1 }],
  [/can show PDFs and pictures/, { name: 'essay.docx', mime: 'application/msword' }],
  [/The phone may be full/, {}],
])('a failed import says %s and leaves nothing behind', async (message, file) => {
  jest.spyOn(phone.vault, 'keep').mockRejectedValue(new Error('no space'));
  await addFile(file);
  expect(screen.getByText(message)).toBeVisible();
  expect([(await storedOn(phone)).documents, [...phone.pickers.copies]]).toEqual([[], []]);
});

test('a photo opens inside the app', async () => {
  await tap('Camera');
  await tap('Save details');
  await tap('Photo');
  expect(field('Photo').props.source).toEqual([{ uri: 'file:///vault/id-1.jpg' }]);
});

describe('a kept PDF', () => {
  beforeEach(async () => {
    await addFile();
    await tap('Save details');
  });

  test('opens inside the app', async () => {
    await tap('Year 12 report');
    expect(phone.PdfView.mock.lastCall[0].uri).toBe('file:///vault/id-1.pdf');
  });

  test('says so when it is damaged', async () => {
    await tap('Year 12 report');
    act(() => phone.PdfView.mock.lastCall[0].onError());
    expect(screen.getByText('It cannot be shown')).toBeVisible();
  });

  test('says so when its file has gone', async () => {
    phone.vault.files.clear();
    await tap('Year 12 report');
    expect(screen.getByText('The file is missing')).toBeVisible();
  });

  test('can be renamed', async () => {
    await tap('Year 12 report');
    await tap('Rename');
    await type('Name', 'Final report');
    await tap('Save details');
    expect(control('Final report', 'heading')).toBeVisible();
  });

  test('is deleted with its file', async () => {
    await tap('Year 12 report');
    await tap('Delete file');
    await tap('Delete');
    expect(screen.getByText('No documents yet')).toBeVisible();
    expect(phone.vault.files.size).toBe(0);
  });

  test('can be attached to an offer', async () => {
    await tap('Back');
    await tap('North College');
    await pick('Attached document', 'Year 12 report');
    await tap('Save offer');
    expect((await storedOn(phone)).offers.items[0].documentId).toBe('id-1');
  });
});
