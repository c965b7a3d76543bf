import { useEffect, useEffectEvent } from 'react';
import { useServiceContext } from './useServiceContext';

/** Calls `listener` whenever the app moves to `eventName`: 'foreground' or 'background'. */
export function useLifecycleEvent(eventName, listener) {
  const { lifecycle } = useServiceContext();
  const handleEvent = useEffectEvent((receivedEventName) => {
    if (receivedEventName === eventName) listener();
  });
  useEffect(() => lifecycle.subscribe((name) => handleEvent(name)), [lifecycle]);
}
