import { choose, launch, openTab, tap, type } from '../support/drive';

test('6. A deadline in 10 days with a 7-day reminder rings at 09:00, three days from now', async () => {
  const phone = await launch();
  await openTab('Shortlist');
  await openTab('Deadlines');
  await tap('Add deadline');
  await type('Title', 'Send essay');
  await tap('17 Jan 2027');
  await choose('7 days');
  await tap('Save deadline');

  expect(phone.reminders.scheduled).toMatchObject([
    { title: 'Send essay', at: new Date(2027, 0, 10, 9) },
  ]);
});
