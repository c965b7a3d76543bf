import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { MS_PER_MINUTE } from '../domain/units';
import { loadTrainingData } from '../services/trainingData';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useServiceContext } from './useServiceContext';

const TrainingDataContext = createContext(null);
const RefreshContext = createContext(null);

/**
 * Calls `onDateChange` when the local date is no longer `currentDate`. Midnight falls on a whole
 * minute in every time zone, so one check a minute also covers daylight saving and travel.
 */
function useDateChange(currentDate, onDateChange) {
  const { clock } = useServiceContext();
  useEffect(() => {
    let timeoutId;
    function scheduleCheck() {
      const delayMs = MS_PER_MINUTE - (clock.getTimestampMs() % MS_PER_MINUTE);
      timeoutId = setTimeout(() => {
        if (clock.getLocalDate() !== currentDate) onDateChange();
        scheduleCheck();
      }, delayMs);
    }
    scheduleCheck();
    return () => clearTimeout(timeoutId);
  }, [clock, currentDate, onDateChange]);
}

/** Holds the result of `loadTrainingData`, and reloads it at midnight and on foreground. */
export function TrainingDataProvider({ initialData, children }) {
  const context = useServiceContext();
  const showToast = useShowToast();
  const [trainingData, setTrainingData] = useState(initialData);

  const refreshTrainingData = useCallback(async () => {
    try {
      setTrainingData(await loadTrainingData(context));
    } catch (error) {
      console.warn('loadTrainingData failed; the previous data stays on screen', error);
      showToast({ tone: 'danger', message: t('error.refreshFailed') });
    }
  }, [context, showToast]);

  useLifecycleEvent('foreground', refreshTrainingData);
  useDateChange(trainingData.currentDate, refreshTrainingData);

  return (
    <RefreshContext value={refreshTrainingData}>
      <TrainingDataContext value={trainingData}>{children}</TrainingDataContext>
    </RefreshContext>
  );
}

export function useTrainingData() {
  return useContext(TrainingDataContext);
}

export function useRefreshTrainingData() {
  return useContext(RefreshContext);
}
