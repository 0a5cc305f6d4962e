import type { CrashReporter } from '../src/types/services';

export const silentCrashReporter: CrashReporter = { record() {} };
