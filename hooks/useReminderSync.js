import { useCallback, useEffect } from 'react';
import { syncReminders } from '../services/reminders';
import { cancelRestEndReminder } from '../services/restEndReminder';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useServiceContext } from './useServiceContext';
import { useRefreshTrainingData } from './useTrainingData';

/**
 * Runs `syncReminders` at launch and on foreground, because the permission and the time zone can
 * change while the app is in the background.
 */
export function useReminderSync() {
  const context = useServiceContext();
  const refreshTrainingData = useRefreshTrainingData();

  const runSync = useCallback(async () => {
    try {
      const { hasProfileChanged } = await syncReminders(context);
      if (hasProfileChanged) await refreshTrainingData();
    } catch (error) {
      console.warn('syncReminders failed; it runs again on the next foreground event', error);
    }
  }, [context, refreshTrainingData]);

  useLifecycleEvent('foreground', runSync);
  useEffect(() => {
    runSync();
  }, [runSync]);

  // No timer survives a relaunch, so a rest-end notification that is pending at launch is stale.
  useEffect(() => {
    cancelRestEndReminder(context);
  }, [context]);
}
