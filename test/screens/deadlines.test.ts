import { screen } from '@testing-library/react-native';
import { choose, control, controls, launch, openTab, tap, type } from '../support/drive';
import { deadline, shortlistOf } from '../support/examples';

async function openDeadlines(saved) {
  await launch(saved);
  await tap('Apply');
}

test('a past date is refused', async () => {
  await openDeadlines();
  await tap('Add deadline');
  await type('Title', 'Essay');
  await tap('6 Jan 2027');
  await tap('Save deadline');
  expect(screen.getByText('That day has passed. Pick today or later.')).toBeVisible();
});

test('an overdue deadline can still be marked submitted', async () => {
  await openDeadlines({ deadlines: [deadline({ title: 'Essay', due: '2027-01-02' })] });
  await tap('Essay');
  await choose('Submitted');
  await tap('Save deadline');
  expect(control('Essay')).toHaveTextContent(/Submitted/);
});

test('a deadline can be deleted', async () => {
  await openDeadlines({ deadlines: [deadline({ title: 'Essay' })] });
  await tap('Essay');
  await tap('Delete deadline');
  await tap('Delete');
  expect(screen.getByText('No deadlines yet')).toBeVisible();
});

test('tapping a day shows only its deadlines', async () => {
  await openDeadlines({
    deadlines: [deadline({ title: 'Essay' }), deadline({ title: 'Visa', due: '2027-01-20' })],
  });
  await tap('20 Jan 2027');
  expect([controls('Essay').length, controls('Visa').length]).toEqual([0, 1]);
});

test('a published date is added with one tap, and is then no longer offered', async () => {
  await openDeadlines({ shortlist: shortlistOf('bristol.ac.uk') });
  await tap('Add UCAS application for Bristol');
  expect(control('UCAS application')).toHaveTextContent(/Wed 13 Jan · Bristol/);
  expect(controls('Add UCAS application for Bristol')).toEqual([]);
});

test('the timeline opens at this month, with deadlines in their months', async () => {
  await openDeadlines({ deadlines: [deadline({ title: 'Essay', due: '2027-02-10' })] });
  await openTab('Timeline');
  expect(screen.queryByText('December 2026')).toBeNull();
  expect(screen.root).toHaveTextContent(/January 2027Now.*February 2027.*Essay.*March 2027/);
});

test('the timeline moves to other cycles', async () => {
  await openDeadlines();
  await openTab('Timeline');
  await tap('Next year');
  expect(screen.getByText('May 2028')).toBeVisible();
});
