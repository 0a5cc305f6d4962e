import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { Links } from '../types/services';

export const links: Links = {
  openPage: url => openBrowserAsync(url),
  openSettings: () => openSettings(),
};
