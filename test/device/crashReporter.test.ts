import { recordError } from '@react-native-firebase/crashlytics';
import { startCrashReporter } from '../../src/device/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE = 'Cannot open "Bank letter.pdf"\n  at US$40,000';
const everythingIn = error => `${error.name} ${error.message} ${error.stack}`;
const firebaseHandler = jest.fn();
let reporter;

beforeEach(() => {
  ErrorUtils.setGlobalHandler(firebaseHandler);
  reporter = startCrashReporter();
});

test.each([new TypeError(PRIVATE), PRIVATE])(
  'what was thrown loses its words before it is recorded (case %#)',
  thrown => {
    reporter.record(thrown);
    expect(everythingIn(recordError.mock.lastCall[1])).not.toMatch(/Bank letter|40,000/);
  },
);

test('so does an uncaught error', () => {
  ErrorUtils.getGlobalHandler()(new Error(PRIVATE), true);
  expect(everythingIn(firebaseHandler.mock.lastCall[0])).not.toMatch(/Bank letter|40,000/);
});

test('the kind of error and its frames are kept', () => {
  reporter.record(new TypeError(PRIVATE));
  expect(recordError.mock.lastCall[1].stack).toMatch(
    /^TypeError: Message withheld\n.*crashReporter.test/,
  );
});
