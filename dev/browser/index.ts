import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from '../../App';
import { createRatesClient } from '../../src/api/ratesClient';
import { lifecycle } from '../../src/device/lifecycle';
import type { Services } from '../../src/types/services';
import { memoryStorage } from '../memoryStorage';
import { PORTS } from '../ports';
import { SAMPLE_STUDENT } from '../sampleStudent';
import { silentCrashReporter } from '../silentCrashReporter';
import { fileStandIns } from './fileStandIns';
import { standIns } from './standIns';

const wantsSample =
  process.env.EXPO_PUBLIC_SAMPLE_STUDENT || new URLSearchParams(location.search).has('sample');

const services: Services = {
  ...standIns,
  ...fileStandIns,
  storage: wantsSample ? memoryStorage(SAMPLE_STUDENT) : AsyncStorage,
  rates: createRatesClient(`http://${location.hostname}:${PORTS.rates}`),
  lifecycle,
  crashReporter: silentCrashReporter,
  newId: randomUUID,
};

registerRootComponent(() => createElement(App, { services }));
