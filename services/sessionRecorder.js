import { getCurrentTime } from './currentTime';
import { beginSession, endSession, saveCompletedSets } from './sessions';

/**
 * Stores one session while its timer runs. Create it when the timer starts, because that is the
 * session's date. Writes run in order, and each inserts the Session row if no earlier one could.
 */
export function createSessionRecorder(context, { protocolId, plannedDate }) {
  const startTime = getCurrentTime(context.clock);
  let sessionId = null;
  let hasBegun = false;
  let previousWriteSettled = Promise.resolve();

  function enqueueWrite(service, completedSets) {
    hasBegun = true;
    const result = previousWriteSettled.then(async () => {
      sessionId ??= (await beginSession(context, { protocolId, plannedDate, startTime })).id;
      return service(context, { sessionId, completedSets });
    });
    previousWriteSettled = Promise.allSettled([result]);
    return result;
  }

  return {
    /** True from the first write on, whether or not it succeeded. */
    hasBegun: () => hasBegun,
    /** Never rejects, so that a failed write cannot disturb the timer. */
    async saveProgress({ completedSets }) {
      try {
        await enqueueWrite(saveCompletedSets, completedSets);
      } catch (error) {
        console.warn(`saving completedSets ${completedSets} failed; the next write retries`, error);
      }
    },
    /** Resolves to the ended session. After a rejection it can be called again. */
    saveEnd: ({ completedSets }) => enqueueWrite(endSession, completedSets),
  };
}
