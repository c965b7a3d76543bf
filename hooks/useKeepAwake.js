import { useEffect, useId } from 'react';
import { useServiceContext } from './useServiceContext';

/** Keeps the screen on while `isEnabled` and the caller is mounted. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServiceContext();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [keepAwake, tag, isEnabled]);
}
