import initSqlJs from 'sql.js';

const sqlJsModule = initSqlJs();

/**
 * A `sqlite` adapter on real SQLite (sql.js), with the part of expo-sqlite's connection API that the
 * app uses. Data outlives a connection, as a file does. `fileBytes` is an existing database file.
 */
export async function createTestSqlite(fileBytes) {
  const { Database } = await sqlJsModule;
  let database = new Database(fileBytes && Uint8Array.from(fileBytes));
  let shouldFail = () => false;

  function throwIfFailing(sql) {
    if (shouldFail(sql)) throw new Error(`simulated failure of statement: ${sql}`);
  }

  const connection = {
    async execAsync(sql) {
      throwIfFailing(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      throwIfFailing(sql);
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters = []) {
      throwIfFailing(sql);
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
    async getFirstAsync(sql, parameters) {
      const [row] = await connection.getAllAsync(sql, parameters);
      return row ?? null;
    },
    async withTransactionAsync(task) {
      await connection.execAsync('BEGIN');
      try {
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: () => Promise.resolve(),
  };

  return {
    openConnection: async () => connection,
    async deleteDatabase() {
      database.close();
      database = new Database();
    },
    /** Fails each statement for which `predicate(sql)` is true, until the next call. */
    failStatements(predicate) {
      shouldFail = predicate;
    },
    /** Returns the database file. sql.js reopens it to do so, which resets connection pragmas. */
    readFileBytes: () => database.export(),
  };
}
