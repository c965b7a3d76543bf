import { useCallback, useEffect } from 'react';
import { suspendCheckInReminder, syncReminders } from '../services/reminders';
import { cancelRestEndReminder } from '../services/restEndReminder';
import { useEntitlement } from './useEntitlement';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useServiceContext } from './useServiceContext';
import { useRefreshTrainingData } from './useTrainingData';

/**
 * Runs `syncReminders` at launch and on foreground, because the permission and the time zone can
 * change while the app is in the background. Without access the daily reminder is suspended, because
 * neither the check-in nor Settings can be opened.
 */
export function useReminderSync() {
  const context = useServiceContext();
  const { hasAccess } = useEntitlement();
  const refreshTrainingData = useRefreshTrainingData();

  const runSync = useCallback(async () => {
    try {
      if (!hasAccess) {
        await suspendCheckInReminder(context);
        return;
      }
      const { hasProfileChanged } = await syncReminders(context);
      if (hasProfileChanged) await refreshTrainingData();
    } catch (error) {
      console.warn('reminder sync failed; it runs again on the next foreground event', error);
    }
  }, [context, hasAccess, refreshTrainingData]);

  useLifecycleEvent('foreground', runSync);
  useEffect(() => {
    runSync();
  }, [runSync]);

  // No timer survives a relaunch, so a rest-end notification that is pending at launch is stale.
  useEffect(() => {
    cancelRestEndReminder(context);
  }, [context]);
}
