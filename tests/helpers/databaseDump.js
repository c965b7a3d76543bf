/** Returns the raw rows of every table that SQLite lists, keyed by table name. */
export function dumpDatabase({ database }) {
  return database.read(async (connection) => {
    const tables = await connection.getAllAsync(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rowsByTable = {};
    for (const { name } of tables) {
      rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`);
    }
    return rowsByTable;
  });
}

export async function listPopulatedTables(context) {
  const rowsByTable = await dumpDatabase(context);
  return Object.keys(rowsByTable).filter((name) => rowsByTable[name].length > 0);
}
