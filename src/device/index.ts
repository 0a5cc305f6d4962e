import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../types/services';
import { hideFromAppSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { reminders } from './reminders';
import { recogniseText } from './textRecognition';
import { vault } from './vault';

/** The services that are the same in the shipped app and in a development build. */
export const deviceServices: Omit<Services, 'rates' | 'crashReporter'> = {
  storage: AsyncStorage,
  links,
  lifecycle,
  reminders,
  pickers,
  vault,
  biometrics,
  PdfView,
  recogniseText,
  hideFromAppSwitcher,
  newId: randomUUID,
};
