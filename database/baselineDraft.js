/** Returns the content of the unfinished baseline test stored on `localDate`, or null. */
export async function selectBaselineDraft(connection, localDate) {
  const sql = 'SELECT content FROM BaselineDraft WHERE localDate = ?';
  const row = await connection.getFirstAsync(sql, [localDate]);
  return row ? JSON.parse(row.content) : null;
}

export async function upsertBaselineDraft(connection, { localDate, content }) {
  await connection.runAsync(
    'INSERT OR REPLACE INTO BaselineDraft (id, localDate, content) VALUES (1, ?, ?)',
    [localDate, JSON.stringify(content)],
  );
}

export async function deleteBaselineDraft(connection) {
  await connection.runAsync('DELETE FROM BaselineDraft');
}
