import { screen } from '@testing-library/react-native';
import { fakePhone, NOTHING_SAVED, storedOn } from '../fakes/fakePhone';
import {
  control,
  field,
  launch,
  launchOn,
  leaveAppFor,
  openSettings,
  openTab,
  restart,
  tap,
  type,
} from '../support/drive';
import { offer, vaultDocument } from '../support/examples';

test('9. With the camera refused, Scan explains, links to settings and leaves the form editable', async () => {
  const phone = await launch();
  phone.pickers.next = { kind: 'refused' };
  await openTab('Offers');
  await tap('Add offer');

  await tap('Scan');
  expect(screen.getByText(/^Almaway needs the camera/)).toBeVisible();
  await tap('Open settings');
  expect(phone.links.openSettings).toHaveBeenCalled();
  await type('Tuition', '9000');
  expect(field('Tuition')).toHaveDisplayValue('9000');
});

test('10. With the lock on, two minutes away brings the prompt before any content', async () => {
  const phone = await launch();
  await openSettings();
  await tap('Biometric lock', 'switch');
  phone.biometrics.authenticate.mockClear().mockReturnValue(new Promise(() => {}));

  await leaveAppFor(phone, 120);
  expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Almaway is locked')]);
});

test('11. Delete All My Data lists 3 offers and 2 documents, then empties everything', async () => {
  const phone = fakePhone({
    offers: ['A', 'B', 'C'].map(universityName => offer({ universityName })),
    documents: ['a', 'b'].map(name => vaultDocument({ name, fileName: `${name}.pdf` })),
  });
  phone.vault.files.add('a.pdf').add('b.pdf');
  await launchOn(phone);
  await openSettings();
  await tap('Delete All My Data');
  expect(screen.root).toHaveTextContent(/Offers3Documents2/);

  await tap('Delete all of this');
  await tap('Delete');
  expect(control('Accept')).toBeVisible();

  await restart(phone);
  expect(await storedOn(phone)).toEqual(NOTHING_SAVED);
  expect(phone.vault.files.size).toBe(0);
});
