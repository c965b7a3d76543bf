import { PREPARE_MS } from '../domain/timerPosition';

/** Schedules the reminder PREPARE_MS before the next hang of a timer snapshot, if there is time. */
export async function scheduleRestEndReminder({ reminders, clock }, { status, msUntilNextHang }) {
  if (status !== 'running' || msUntilNextHang === null || msUntilNextHang <= PREPARE_MS) return;
  try {
    await reminders.scheduleRestEnd(clock.getTimestampMs() + msUntilNextHang - PREPARE_MS);
  } catch (error) {
    console.warn('scheduleRestEnd failed; the timer runs without the reminder', error);
  }
}

export async function cancelRestEndReminder({ reminders }) {
  try {
    await reminders.cancelRestEnd();
  } catch (error) {
    console.warn('cancelRestEnd failed; at most one stale reminder is shown', error);
  }
}
