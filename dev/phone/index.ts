import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from '../../App';
import { createRatesClient } from '../../src/api/ratesClient';
import { deviceServices } from '../../src/device';
import type { Services } from '../../src/types/services';
import { memoryStorage } from '../memoryStorage';
import { PORTS } from '../ports';
import { SAMPLE_STUDENT } from '../sampleStudent';
import { silentCrashReporter } from '../silentCrashReporter';

/** The computer that serves this bundle also serves the rates. */
const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

const services: Services = {
  ...deviceServices,
  crashReporter: silentCrashReporter,
  storage: process.env.EXPO_PUBLIC_SAMPLE_STUDENT
    ? memoryStorage(SAMPLE_STUDENT)
    : deviceServices.storage,
  rates: createRatesClient(`http://${host}:${PORTS.rates}`),
};

registerRootComponent(() => createElement(App, { services }));
