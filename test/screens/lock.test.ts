import { act, screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import {
  control,
  field,
  launchOn,
  leaveAppFor,
  openSettings,
  openTab,
  tap,
  type,
} from '../support/drive';
import { deadline } from '../support/examples';

const EVEN_IF_HIDDEN = { includeHiddenElements: true };
const isLocked = () => screen.queryByText('Almaway is locked') !== null;
let phone;

const answerPrompt = outcome => phone.biometrics.authenticate.mockResolvedValueOnce(outcome);

describe('with the lock on', () => {
  beforeEach(() => {
    phone = fakePhone({
      settings: { lockEnabled: true },
      deadlines: [deadline({ title: 'Essay' })],
    });
  });

  test.each(['cancelled', 'failed'])(
    'a %s prompt at launch shows nothing, to the eye or a screen reader',
    async outcome => {
      answerPrompt(outcome);
      await launchOn(phone);
      expect(screen.queryByText('Your path to university')).toBeNull();
      expect(screen.getByText('Your path to university', EVEN_IF_HIDDEN)).not.toBeVisible();
    },
  );

  test.each([
    [59, false],
    [60, true],
    [-5, true],
  ])('after %d seconds in the background, locked is %s', async (seconds, expected) => {
    await launchOn(phone);
    answerPrompt('cancelled');
    await leaveAppFor(phone, seconds);
    expect(isLocked()).toBe(expected);
  });

  test('time under a system prompt is not time away', async () => {
    await launchOn(phone);
    act(() => phone.lifecycle.become('inactive'));
    jest.setSystemTime(Date.now() + 120_000);
    await act(async () => phone.lifecycle.become('active'));
    expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('the app switcher sees no content', async () => {
    await launchOn(phone);
    act(() => phone.lifecycle.become('inactive'));
    expect(screen.queryByText('Your path to university')).toBeNull();
    expect(phone.hideFromAppSwitcher).toHaveBeenLastCalledWith(true);
  });

  test('an open sheet, which would draw above the lock, is taken down', async () => {
    await launchOn(phone);
    await openTab('Explore');
    await tap('Sort');
    answerPrompt('cancelled');
    await leaveAppFor(phone, 120);
    expect(screen.queryByText('Sort by', EVEN_IF_HIDDEN)).toBeNull();
  });

  test('so is an open dropdown', async () => {
    await launchOn(phone);
    await openTab('Offers');
    await tap('Add offer');
    await tap('Currency', 'combobox');
    answerPrompt('cancelled');
    await leaveAppFor(phone, 120);
    expect(screen.queryByText('USD · US Dollar', EVEN_IF_HIDDEN)).toBeNull();
  });

  test('a half-filled form survives', async () => {
    await launchOn(phone);
    await openTab('Offers');
    await tap('Add offer');
    await type('Tuition', '9000');
    answerPrompt('cancelled');
    await leaveAppFor(phone, 120);
    await tap('Unlock');
    expect(field('Tuition')).toHaveDisplayValue('9000');
  });

  test('a tapped reminder opens once unlocked', async () => {
    answerPrompt('cancelled');
    await launchOn(phone);
    phone.reminders.tap('Essay');
    await tap('Unlock');
    expect(field('Title')).toHaveDisplayValue('Essay');
  });

  test('it can be turned off after the biometrics are removed', async () => {
    phone.biometrics.checkEnrolment.mockResolvedValue('passcode');
    await launchOn(phone);
    await openSettings();
    await tap('Biometric lock', 'switch');
    expect(control('Biometric lock', 'switch')).not.toBeChecked();
  });

  test('a phone with no passcode at all can turn it off from the lock screen', async () => {
    phone.biometrics.checkEnrolment.mockResolvedValue('none');
    answerPrompt('failed');
    await launchOn(phone);
    await tap('Turn the lock off');
    expect(screen.getByText('Your path to university')).toBeVisible();
  });
});

describe('with the lock off', () => {
  beforeEach(() => {
    phone = fakePhone();
  });

  test('it stays off unless the prompt is passed', async () => {
    await launchOn(phone);
    await openSettings();
    answerPrompt('cancelled');
    await tap('Biometric lock', 'switch');
    expect(control('Biometric lock', 'switch')).not.toBeChecked();
  });

  test('without biometrics the toggle is disabled and says why', async () => {
    phone.biometrics.checkEnrolment.mockResolvedValue('passcode');
    await launchOn(phone);
    await openSettings();
    expect(control('Biometric lock', 'switch')).toBeDisabled();
    expect(screen.getByText(/no face or fingerprint set up/)).toBeVisible();
  });
});
