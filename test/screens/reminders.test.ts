import { act } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import {
  control,
  field,
  launch,
  launchOn,
  leaveAppFor,
  openSettings,
  tap,
  type,
  wait,
} from '../support/drive';
import { deadline } from '../support/examples';

let phone;

test('permission is not asked for at launch', async () => {
  phone = await launch();
  expect(phone.reminders.askForAccess).not.toHaveBeenCalled();
});

describe('when permission is refused', () => {
  beforeEach(async () => {
    phone = await launch();
    phone.reminders.answer = 'blocked';
    await tap('Apply');
    await tap('Add deadline');
    await type('Title', 'Essay');
    await tap('17 Jan 2027');
    await tap('Save deadline');
  });

  test('the deadline is saved and marked "No reminder"', () => {
    expect(control('Essay')).toHaveTextContent(/No reminder/);
  });

  test('the fix leads to the system settings', async () => {
    await tap('Open settings');
    expect(phone.links.openSettings).toHaveBeenCalled();
  });

  test('granting it later schedules the reminder on return', async () => {
    phone.reminders.access = 'granted';
    await leaveAppFor(phone, 10);
    expect(phone.reminders.scheduled).toHaveLength(1);
    expect(control('Essay')).toHaveTextContent(/Rings Sun 10 Jan at 09:00/);
  });
});

describe('with permission', () => {
  beforeEach(() => {
    phone = fakePhone({ deadlines: [deadline({ title: 'Essay' })] });
    phone.reminders.access = 'granted';
  });

  test('marking a deadline submitted cancels its reminder', async () => {
    await launchOn(phone);
    await tap('Apply');
    expect(phone.reminders.scheduled).toHaveLength(1);
    await tap('Submitted Essay');
    expect(phone.reminders.scheduled).toEqual([]);
  });

  test('the Settings toggle cancels them all and restores them', async () => {
    await launchOn(phone);
    await openSettings();
    await tap('Deadline reminders', 'switch');
    expect(phone.reminders.scheduled).toEqual([]);
    await tap('Deadline reminders', 'switch');
    expect(phone.reminders.scheduled).toHaveLength(1);
  });

  test('a reminder that could not be set is not promised', async () => {
    jest.spyOn(phone.reminders, 'replaceAll').mockRejectedValue(new Error('failed'));
    await launchOn(phone);
    await tap('Apply');
    expect(control('Essay')).toHaveTextContent(/No reminder/);
  });

  test('tapping a reminder opens its deadline', async () => {
    await launchOn(phone);
    act(() => phone.reminders.tap('Essay'));
    await wait();
    expect(field('Title')).toHaveDisplayValue('Essay');
  });

  test('a tap that launched the app opens its deadline too', async () => {
    phone.reminders.tap('Essay');
    await launchOn(phone);
    expect(field('Title')).toHaveDisplayValue('Essay');
  });
});
