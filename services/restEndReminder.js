import { PREPARE_MS } from '../domain/timerPosition';

/**
 * Schedules the reminder PREPARE_MS before the next hang of a timer `snapshot`, if there is time.
 * A rest that ends its timeline counts too, because the next timeline begins with a hang.
 */
export async function scheduleRestEndReminder({ reminders, clock }, snapshot) {
  const { status, phase, remainingMs, msUntilNextHang } = snapshot;
  const restMs = msUntilNextHang ?? (phase === 'setRest' ? remainingMs : 0);
  if (status !== 'running' || restMs <= PREPARE_MS) return;
  try {
    await reminders.scheduleRestEnd(clock.getTimestampMs() + restMs - PREPARE_MS);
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
