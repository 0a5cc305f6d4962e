/** The phone's notification centre. Set `answer` to how the student will answer the prompt. */
export function fakeReminders() {
  let listener = null;
  let unhandledTap = null;

  const centre = {
    access: 'canAsk',
    answer: 'granted',
    scheduled: [],
    delivered: [],
    checkAccess: async () => centre.access,
    askForAccess: jest.fn(async () => {
      centre.access = centre.answer;
    }),
    async replaceAll(reminders) {
      centre.scheduled = reminders;
    },
    async clearDelivered() {
      centre.delivered = [];
    },
    onTap(newListener) {
      listener = newListener;
      if (unhandledTap) listener(unhandledTap);
      unhandledTap = null;
      return () => (listener = null);
    },
    tap(deadlineId) {
      if (listener) listener(deadlineId);
      else unhandledTap = deadlineId;
    },
  };
  return centre;
}
