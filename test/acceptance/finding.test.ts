import { screen } from '@testing-library/react-native';
import { control, launch, openUniversity, pick, tap, type } from '../support/drive';

async function setUpAs(nationality) {
  await launch(null);
  await tap('Accept');
  await pick('Nationality', nationality);
  await tap('Next');
}

test('1. A fresh install shows the disclaimer, and Accept leads to Profile setup', async () => {
  await launch(null);
  expect(screen.getByText(/Verify them with each university/)).toBeVisible();

  await tap('Accept');
  expect(control('Profile setup', 'heading')).toBeVisible();
});

test('2. IB 38 makes Clark, which admits 39.5%, a Safety', async () => {
  await setUpAs('India');
  await pick('Grading system', 'IB Diploma');
  await type('Total out of 45, with core points', '38');
  await tap('Next');
  await tap('Finish');

  await openUniversity('Clark University');
  expect(control('Your strength of 84.4 falls in the Safety band', 'img')).toBeVisible();
});

test('3. MIT, which admits under 5%, is a Long Shot', async () => {
  await launch();
  await openUniversity('Massachusetts Institute of Technology');
  expect(screen.getByText('Long Shot')).toBeVisible();
});

test('4. A US national sees the Out-of-State fee by default', async () => {
  await setUpAs('United States');
  await tap('Later');

  await openUniversity('University of California, Berkeley');
  expect(control('Your tuition')).toHaveTextContent(/US\$54,800.*Out-of-State tuition/);
});

test('5. A German at a UK university with no international fee reads "Not published"', async () => {
  await setUpAs('Germany');
  await tap('Later');

  await openUniversity('University of Reading');
  expect(control('Your tuition')).toHaveTextContent(/Not published/);
});
