import type { Reminders } from '../../src/types/services';

// What the preview uses in place of a phone.

export const reminders: Reminders = {
  checkAccess: async () => 'granted',
  askForAccess: async () => {},
  replaceAll: async wanted =>
    wanted.forEach(({ title, at }) =>
      console.info(`A phone would ring at ${at.toLocaleString()}: ${title}`),
    ),
  clearDelivered: async () => {},
  onTap: () => () => {},
};
