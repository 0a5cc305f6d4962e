import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { biometrics } from '../../src/device/biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometric'],
  [3, 'biometric'],
])('security level %d is %s', async (level, enrolment) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await biometrics.checkEnrolment()).toBe(enrolment);
});

test.each([
  [{ success: true }, 'passed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'passcode_not_set' }, 'failed'],
])('%j is %s', async (result, outcome) => {
  authenticateAsync.mockResolvedValue(result);
  expect(await biometrics.authenticate()).toBe(outcome);
});

test('a prompt that throws has not been passed', async () => {
  authenticateAsync.mockRejectedValue(new Error('No activity'));
  expect(await biometrics.authenticate()).toBe('failed');
});
