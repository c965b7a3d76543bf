import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { cancelRestEndReminder, scheduleRestEndReminder } from '../services/restEndReminder';
import { createTimerEngine } from '../services/timerEngine';
import { useExpiryDeferral } from './useEntitlement';
import { useKeepAwake } from './useKeepAwake';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useServiceContext } from './useServiceContext';
import { useTrainingData } from './useTrainingData';

function useTimerEngine(timeline, { isSoundEnabled }) {
  const { audio, clock, haptics } = useServiceContext();
  const [engine] = useState(() => {
    function playCue(cueKind) {
      haptics.playCue(cueKind);
      if (isSoundEnabled) audio.playCue(cueKind);
    }
    return createTimerEngine({ timeline, clock, playCue });
  });

  useEffect(() => {
    if (!isSoundEnabled) return undefined;
    audio.prepare();
    return () => audio.release();
  }, [audio, isSoundEnabled]);

  useEffect(() => {
    engine.start();
    return engine.dispose;
  }, [engine]);

  return engine;
}

function useBackgroundHandling(engine, { isRestReminderEnabled }) {
  const context = useServiceContext();

  useLifecycleEvent('background', () => {
    engine.enterBackground();
    if (isRestReminderEnabled) scheduleRestEndReminder(context, engine.getSnapshot());
  });
  // Pausing and ending need the foreground, so no reminder outlives either.
  useLifecycleEvent('foreground', () => {
    engine.enterForeground();
    if (isRestReminderEnabled) cancelRestEndReminder(context);
  });
  // Android can destroy the activity in the background, which unmounts the timer.
  useEffect(() => {
    if (!isRestReminderEnabled) return undefined;
    return () => {
      cancelRestEndReminder(context);
    };
  }, [context, isRestReminderEnabled]);
}

/** Pauses on Back, and when another screen opens on top of the timer. */
function usePauseOnNavigation(engine, isEnabled) {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data }) => {
    // `onEnd` can navigate before the render that lifts this guard.
    if (engine.getSnapshot().hasEnded) navigation.dispatch(data.action);
    else engine.actions.pause();
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('blur', engine.actions.pause);
  }, [navigation, engine, isEnabled]);
}

/**
 * Runs `timeline` from the moment the caller mounts, with cues, keep-awake, background handling, the
 * rest-end reminder, the Back guard and the expiry deferral. `timeline` is read once: mount a new
 * component, or change its `key`, for each run.
 *
 * Returns the `timer` that TimerView takes: the engine's snapshot and its `actions`. Both callbacks
 * receive the snapshot, after the cue has played.
 * - `onProgress` runs when the first hang begins and after each set.
 * - `onEnd` runs once. `status` is then 'finished', or 'stopped' if the climber ended it early.
 *   `completedHangCount` and `completedSets` count only full hangs.
 *
 * A countdown drawn without TimerView cannot be resumed, so it turns `shouldPauseOnNavigation` off.
 */
export function useTimer(timeline, { onProgress, onEnd, shouldPauseOnNavigation = true } = {}) {
  const { profile } = useTrainingData();
  const engine = useTimerEngine(timeline, profile);
  const snapshot = useSyncExternalStore(engine.subscribe, engine.getSnapshot);

  const handleChange = useEffectEvent((current, previous) => {
    const isFirstHang = current.hasBegunHang && !previous.hasBegunHang;
    if (isFirstHang || current.completedSets > previous.completedSets) onProgress?.(current);
    if (current.hasEnded && !previous.hasEnded) onEnd?.(current);
  });
  useEffect(
    () => engine.subscribe((current, previous) => handleChange(current, previous)),
    [engine],
  );

  useBackgroundHandling(engine, profile);
  usePauseOnNavigation(engine, shouldPauseOnNavigation && !snapshot.hasEnded);
  useKeepAwake(!snapshot.hasEnded);
  useExpiryDeferral();

  return { ...snapshot, actions: engine.actions };
}
