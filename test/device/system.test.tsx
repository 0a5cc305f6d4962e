import { render } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { hideFromAppSwitcher } from '../../src/device/appSwitcher';
import { lifecycle } from '../../src/device/lifecycle';
import { links } from '../../src/device/links';
import { PdfView } from '../../src/device/PdfView';

jest.mock('expo-screen-capture');
jest.mock('expo-web-browser');
jest.mock('react-native-pdf', () => jest.fn(() => null));

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('the app state "%s" is %s', (state, presence) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(presence);
});

test.each([
  ['ios', ScreenCapture.enableAppSwitcherProtectionAsync],
  ['android', ScreenCapture.preventScreenCaptureAsync],
])('%s hides from the app switcher in its own way', async (system, hide) => {
  jest.replaceProperty(Platform, 'OS', system);
  await hideFromAppSwitcher(true);
  expect(hide).toHaveBeenCalledTimes(1);
});

test('an official page opens in the in-app browser', () => {
  links.openPage('https://example.org/');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/');
});

test('a PDF that fails to load is reported', () => {
  const onError = jest.fn();
  render(<PdfView uri="file:///a.pdf" onError={onError} />);
  Pdf.mock.lastCall[0].onError(new Error('Password required or incorrect password.'));
  expect(onError).toHaveBeenCalled();
});
