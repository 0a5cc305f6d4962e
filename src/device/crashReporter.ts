import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types/services';

/**
 * A library's message may quote what the user typed, so only the error's kind and frames are kept.
 */
function withoutMessage(error: unknown): Error {
  const bare = new Error('Message withheld');
  if (error instanceof Error) {
    const frames = (error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .filter(line => /^\s+at /.test(line));
    bare.name = error.name;
    bare.stack = [`${bare.name}: ${bare.message}`, ...frames].join('\n');
  }
  return bare;
}

export function startCrashReporter(): CrashReporter {
  const crashlytics = getCrashlytics();

  // Starting Crashlytics installs its handler for uncaught errors, which uploads them as they are.
  const upload = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => upload(withoutMessage(error), isFatal));

  return { record: error => recordError(crashlytics, withoutMessage(error)) };
}
