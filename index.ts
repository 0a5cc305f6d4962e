import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createRatesClient } from './src/api/ratesClient';
import { deviceServices } from './src/device';
import type { Services } from './src/types/services';

const services: Services = {
  ...deviceServices,
  rates: createRatesClient(process.env.EXPO_PUBLIC_RATES_URL),
};

registerRootComponent(() => createElement(App, { services }));
