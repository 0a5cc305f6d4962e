import { screen } from '@testing-library/react-native';
import { storedOn } from '../fakes/fakePhone';
import { choose, control, field, launch, openTab, pick, tap, type } from '../support/drive';
import { overall } from '../support/examples';

async function edit(section, profile) {
  const phone = await launch({ profile });
  await openTab('Profile');
  await tap(section);
  return phone;
}

test('the scale shows as grades are typed, with a decimal comma', async () => {
  await edit('Grades and tests');
  await pick('Grading system', 'German Abitur');
  await type('Overall grade, from 1.0 to 4.0', '1,3');
  expect(screen.getByText('94.0 of 100')).toBeVisible();
});

test('a weighted GPA is refused with the reason', async () => {
  await edit('Grades and tests', overall('us-gpa', '3.5'));
  await type('Unweighted GPA, out of 4', '4.4');
  await tap('Save');
  expect(screen.getByText('A GPA above 4 is weighted. Enter your unweighted GPA.')).toBeVisible();
});

test('grades come back after trying another system', async () => {
  await edit('Grades and tests', overall('ib', '38'));
  await pick('Grading system', 'A-Levels');
  await pick('Grading system', 'IB Diploma');
  expect(field('Total out of 45, with core points')).toHaveDisplayValue('38');
});

test('the profile shows which subjects counted', async () => {
  const grades = [
    ['Art', 'C'],
    ['Maths', 'A*'],
    ['Physics', 'A'],
    ['French', 'B'],
  ].map(([subject, grade]) => ({ subject, grade }));
  await edit('How it works', { gradingSystem: 'a-level', grades });
  expect(screen.root).toHaveTextContent(/French: BCounted78.0 pointsArt: CNot counted/);
});

test('Grade 12 (Completed) is accepted', async () => {
  await edit('Grades and tests', overall('ib', '38'));
  await choose('Grade 12 (Completed)');
  await tap('Save');
  expect(control('Grades and tests')).toHaveTextContent(/IB 38 · Grade 12 \(Completed\)/);
});

test('an impossible test score gets a message at its field', async () => {
  await edit('Grades and tests');
  await type('IELTS band', '6.3');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole or half band from 1 to 9.');
});

test('every field’s keyboard has a Done key that closes it', async () => {
  await edit('Grades and tests', { gradingSystem: 'india' });
  const keys = screen
    .getAllByDisplayValue('')
    .map(({ props }) => `${props.returnKeyType} ${props.submitBehavior}`);
  expect(new Set(keys)).toEqual(new Set(['done blurAndSubmit']));
});

test('choosing In-State asks which state', async () => {
  await edit('About you', { nationality: 'US' });
  await choose('In-State');
  await tap('Save');
  expect(screen.getByText('Choose the state where you pay In-State tuition.')).toBeVisible();
});

test('the display currency starts as that of where the student lives', async () => {
  await edit('Money', { nationality: 'IN', residence: 'SG' });
  expect(control('Display currency', 'combobox')).toHaveAccessibilityValue({ text: /^SGD/ });
});

test('a budget keeps its currency when the display currency changes', async () => {
  const phone = await edit('Money', { nationality: 'IN' });
  await type('Yearly budget', '40,00,000');
  await pick('Display currency', 'USD · US Dollar');
  await tap('Save');
  expect((await storedOn(phone)).profile.yearlyBudget).toEqual({
    amount: 4000000,
    currency: 'INR',
  });
});
