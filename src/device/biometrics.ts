import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '../types/services';

export const biometrics: Biometrics = {
  async checkEnrolment() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },

  async authenticate() {
    const result = await authenticateAsync({
      promptMessage: 'Unlock Almaway',
      disableDeviceFallback: false,
    }).catch(() => null);
    if (result?.success) return 'passed';
    return result?.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  },
};
