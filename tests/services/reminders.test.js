import { selectProfile } from '../../database/profile';
import { saveCheckInReminder, saveRestReminder, syncReminders } from '../../services/reminders';
import { createTestContext } from '../helpers/testContext';

async function createContextWithReminders() {
  const context = await createTestContext();
  await saveCheckInReminder(context, { reminderTime: '19:00' });
  await saveRestReminder(context, { isRestReminderEnabled: true });
  context.reminders.permissionRequestCount = 0;
  return context;
}

describe('syncReminders', () => {
  test('never requests permission', async () => {
    const context = await createContextWithReminders();
    context.reminders.permission = 'undetermined';

    await syncReminders(context);

    expect(context.reminders.permissionRequestCount).toBe(0);
  });

  test.each(['denied', 'undetermined'])(
    'turns both reminders off when permission is %s',
    async (permission) => {
      const context = await createContextWithReminders();
      context.reminders.permission = permission;

      await syncReminders(context);

      expect(await context.database.read(selectProfile)).toMatchObject({
        reminderTime: null,
        isRestReminderEnabled: false,
        wasNotificationDenied: true,
      });
    },
  );

  test('cancels the daily reminder when permission is missing', async () => {
    const context = await createContextWithReminders();
    context.reminders.permission = 'denied';

    await syncReminders(context);

    expect(context.reminders.scheduledTimes).toEqual([]);
  });

  test('keeps the rest-end reminder when only the daily channel is blocked', async () => {
    const context = await createContextWithReminders();
    context.reminders.schedule = async () => 'denied';

    await syncReminders(context);

    expect(await context.database.read(selectProfile)).toMatchObject({
      reminderTime: null,
      isRestReminderEnabled: true,
    });
  });

  test('cancels the daily reminder when no profile exists', async () => {
    const context = await createTestContext({
      scenario: 'subscribed',
      reminders: { permission: 'granted' },
    });
    await context.reminders.schedule('19:00');

    await syncReminders(context);

    expect(context.reminders.scheduledTimes).toEqual([]);
  });

  test('does not cancel a reminder that is saved while it runs', async () => {
    const context = await createTestContext();
    const { cancel } = context.reminders;
    context.reminders.cancel = () => new Promise((resolve) => setTimeout(resolve, 50)).then(cancel);

    const requests = [
      syncReminders(context),
      saveCheckInReminder(context, { reminderTime: '19:00' }),
    ];
    await jest.advanceTimersByTimeAsync(50);
    await Promise.all(requests);

    expect(context.reminders.scheduledTimes).toEqual(['19:00']);
  });
});

describe('saveCheckInReminder', () => {
  test.each(['INSERT', 'COMMIT'])('leaves the previous schedule when %s fails', async (keyword) => {
    const context = await createContextWithReminders();
    context.sqlite.failStatements((sql) => sql.startsWith(keyword));

    await expect(saveCheckInReminder(context, { reminderTime: '20:00' })).rejects.toThrow();

    expect(context.reminders.scheduledTimes).toEqual(['19:00']);
  });

  test('leaves the stored time when scheduling fails', async () => {
    const context = await createContextWithReminders();
    jest.spyOn(context.reminders, 'schedule').mockRejectedValueOnce(new Error('native failure'));

    await expect(saveCheckInReminder(context, { reminderTime: '20:00' })).rejects.toThrow();

    expect(await context.database.read(selectProfile)).toMatchObject({ reminderTime: '19:00' });
  });
});

test.each([
  ['check-in', saveCheckInReminder, { reminderTime: null }],
  ['rest-end', saveRestReminder, { isRestReminderEnabled: false }],
])('turning the %s reminder off requests no permission', async (_, saveReminder, changes) => {
  const context = await createContextWithReminders();

  await saveReminder(context, changes);

  expect(context.reminders.permissionRequestCount).toBe(0);
});
