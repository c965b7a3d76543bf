import { useRef, useState } from 'react';

/** `runTask(task)` runs an async function, and ignores further calls until that one settles. */
export function useExclusiveTask() {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the next render, so the lock cannot be state.
  const isLockedRef = useRef(false);

  async function runTask(task) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsPending(true);
    try {
      await task();
    } finally {
      isLockedRef.current = false;
      setIsPending(false);
    }
  }

  return { runTask, isPending };
}
