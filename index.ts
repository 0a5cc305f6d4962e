import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createRatesClient } from './src/api/ratesClient';
import { deviceServices } from './src/device';
import { startCrashReporter } from './src/device/crashReporter';
import type { Services } from './src/types/services';

const services: Services = {
  ...deviceServices,
  crashReporter: startCrashReporter(),
  rates: createRatesClient(process.env.EXPO_PUBLIC_RATES_URL),
};

registerRootComponent(() => createElement(App, { services }));
