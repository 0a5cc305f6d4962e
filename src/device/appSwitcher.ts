import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * The system takes its picture before JavaScript can draw a cover. On Android this also blocks
 * screenshots.
 */
export function hideFromAppSwitcher(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isHidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}
