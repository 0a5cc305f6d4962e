import { dayOf, formatDay } from '../../src/rules/days';
import { byUrgency, countdownTo, isDueWithin } from '../../src/rules/deadlines/order';
import { reminderTimes } from '../../src/rules/deadlines/reminders';
import { cycleOf, monthsOf } from '../../src/rules/deadlines/timeline';
import { deadline } from '../support/examples';

const ringsAt = (details, now) =>
  reminderTimes([deadline(details)], new Date(now))
    .get('deadline')
    ?.toISOString();

test.each([
  ['UTC', '2027-01-10T09:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-10T17:00:00.000Z'],
  ['Asia/Kolkata', '2027-01-10T03:30:00.000Z'],
  ['Pacific/Auckland', '2027-01-09T20:00:00.000Z'],
])('in %s, a reminder rings at 09:00 local time', (zone, instant) => {
  setTimeZone(zone);
  expect(ringsAt({ due: '2027-01-17', reminderDays: 7 }, '2027-01-07T12:00Z')).toBe(instant);
});

test.each([
  ['2027-03-16', '2027-03-09T14:00:00.000Z'],
  ['2027-03-21', '2027-03-14T13:00:00.000Z'],
])('around New York’s clock change, a week before %s is still 09:00', (due, instant) => {
  setTimeZone('America/New_York');
  expect(ringsAt({ due, reminderDays: 7 }, '2027-03-01T12:00Z')).toBe(instant);
});

test.each([
  ['2027-01-07T08:59Z', '2027-01-07T09:00:00.000Z'],
  ['2027-01-07T09:00Z', '2027-01-08T09:00:00.000Z'],
  ['2027-01-10T08:00Z', '2027-01-10T09:00:00.000Z'],
  ['2027-01-10T09:01Z', undefined],
])('with the lead time already past at %s, it rings at %s', (now, instant) => {
  expect(ringsAt({ due: '2027-01-10', reminderDays: 7 }, now)).toBe(instant);
});

test('a submitted deadline does not ring', () => {
  expect(ringsAt({ status: 'submitted' }, '2027-01-07T12:00Z')).toBeUndefined();
});

test('of 70 deadlines, the soonest 60 ring', () => {
  const deadlines = Array.from({ length: 70 }, (_, day) =>
    deadline({ id: `${day}`, due: dayOf(new Date(2027, 1, 1 + day)) }),
  );
  const ringing = reminderTimes([...deadlines].reverse(), new Date(2027, 0, 7));
  expect([...ringing.keys()]).toEqual(deadlines.slice(0, 60).map(({ id }) => id));
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('a due date is the same day in %s', zone => {
  setTimeZone(zone);
  expect(formatDay('2027-01-13')).toBe('13 Jan 2027');
});

test.each([
  ['2027-01-05', '2 days overdue'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-13', 'In 6 days'],
])('on 7 January, %s is "%s"', (due, text) => {
  expect(countdownTo(due, '2027-01-07')).toBe(text);
});

test('overdue comes first, and what is done last', () => {
  const deadlines = [
    deadline({ title: 'done', due: '2026-11-01', status: 'result' }),
    deadline({ title: 'soon' }),
    deadline({ title: 'overdue', due: '2027-01-01' }),
  ];
  expect(byUrgency(deadlines).map(({ title }) => title)).toEqual(['overdue', 'soon', 'done']);
});

test.each([
  ['2027-02-06', true],
  ['2027-02-07', false],
])('on 7 January, %s is within 30 days: %s', (due, expected) => {
  expect(isDueWithin(deadline({ due }), 30, '2027-01-07')).toBe(expected);
});

test.each([
  ['2027-05-31', 2026],
  ['2027-06-01', 2027],
])('%s is in the cycle that began in %d', (day, cycle) => {
  expect(cycleOf(day)).toBe(cycle);
});

test('a cycle runs from June to May', () => {
  const names = monthsOf(2026).map(({ name }) => name);
  expect([names[0], names[7], names[11]]).toEqual(['June 2026', 'January 2027', 'May 2027']);
});
