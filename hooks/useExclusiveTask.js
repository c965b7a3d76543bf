import { useRef, useState } from 'react';

/**
 * `runTask(task)` runs an async function, and ignores further calls until that one settles. `task`
 * receives `{ retainLock }`, which makes it the last task to run.
 */
export function useExclusiveTask() {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the next render, so the lock cannot be state.
  const isLockedRef = useRef(false);

  function setLocked(isLocked) {
    isLockedRef.current = isLocked;
    setIsPending(isLocked);
  }

  async function runTask(task) {
    if (isLockedRef.current) return;
    let isLockRetained = false;
    function retainLock() {
      isLockRetained = true;
    }
    setLocked(true);
    try {
      await task({ retainLock });
    } finally {
      setLocked(isLockRetained);
    }
  }

  return { runTask, isPending };
}
