import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../types/services';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { reminders } from './reminders';

/** The services that are the same in the shipped app and in a development build. */
export const deviceServices: Omit<Services, 'rates' | 'crashReporter'> = {
  storage: AsyncStorage,
  links,
  lifecycle,
  reminders,
  newId: randomUUID,
};
