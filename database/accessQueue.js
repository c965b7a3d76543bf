/**
 * Serializes all access to an expo-sqlite connection. Without the queue, overlapping transactions
 * fail and unrelated queries join an open one. A task must not await another task: it deadlocks.
 */
export function createAccessQueue(connection) {
  let previousTaskSettled = Promise.resolve();

  function enqueueTask(task) {
    const result = previousTaskSettled.then(() => task(connection));
    previousTaskSettled = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction(task) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await task(connection);
    });
    return result;
  }

  return {
    /** Runs `task(connection)` while no other task runs. */
    read: enqueueTask,
    /** Runs `task(connection)` in one transaction, which rolls back if the task throws. */
    write: (task) => enqueueTask(() => runTransaction(task)),
    /** Runs SQL that SQLite refuses inside a transaction, such as VACUUM. */
    runMaintenance: (sql) => enqueueTask(() => connection.execAsync(sql)),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
