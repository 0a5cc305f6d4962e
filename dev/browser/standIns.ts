import type { Services } from '../../src/types/services';

/** What the preview uses in place of a phone's settings, notifications and biometrics. */
export const standIns: Pick<
  Services,
  'links' | 'reminders' | 'biometrics' | 'hideFromAppSwitcher'
> = {
  links: {
    openPage: url => window.open(url, '_blank', 'noopener'),
    openSettings: () => window.alert('On a phone, this opens the system settings.'),
  },
  reminders: {
    checkAccess: async () => 'granted',
    askForAccess: async () => {},
    replaceAll: async wanted =>
      wanted.forEach(({ title, at }) =>
        console.info(`A phone would ring at ${at.toLocaleString()}: ${title}`),
      ),
    clearDelivered: async () => {},
    onTap: () => () => {},
  },
  biometrics: {
    checkEnrolment: async () => 'biometric',
    authenticate: async () =>
      window.confirm('Pass the biometric check?') ? 'passed' : 'cancelled',
  },
  hideFromAppSwitcher: async () => {},
};
