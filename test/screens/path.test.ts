import { screen } from '@testing-library/react-native';
import { control, launch, tap, wait } from '../support/drive';
import { deadline, offer } from '../support/examples';

test('with no deadline, the red card gives the next thing to do', async () => {
  await launch();
  expect(control('Next step, Finish your profile')).toBeVisible();
});

test('an overdue deadline takes the red card', async () => {
  await launch({
    deadlines: [deadline({ title: 'Soon' }), deadline({ title: 'Late', due: '2027-01-05' })],
  });
  expect(control('Next deadline, 2 days overdue')).toHaveTextContent(/Late/);
});

test('left open past midnight, tomorrow becomes today', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59));
  await launch({ deadlines: [deadline({ due: '2027-01-08' })] });
  expect(control('Next deadline, Tomorrow')).toBeVisible();
  await wait(61_000);
  expect(control('Next deadline, Today')).toBeVisible();
});

test('a finished path shows the chosen university', async () => {
  await launch({ offers: [offer()], chosenId: 'offer' });
  expect(control('Your choice, North College')).toBeVisible();
});

test.each([
  ['Profile', 'Grades and tests'],
  ['Explore', /490 found/],
  ['Shortlist', 'No universities yet'],
  ['Apply', 'No deadlines yet'],
  ['Offers', 'Aid Optimizer'],
  ['Aid', /of 31 match you/],
  ['Decide', 'Compare'],
])('the %s step opens its screen', async (step, text) => {
  await launch();
  await tap(step);
  expect(screen.getByText(text)).toBeVisible();
});
