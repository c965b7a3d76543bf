/** Returns `{ active, productId, expiresAt, checkedAt }`, or null before the first check. */
export async function selectEntitlementCache(connection) {
  const row = await connection.getFirstAsync(
    'SELECT active, productId, expiresAt, checkedAt FROM EntitlementCache',
  );
  return row ? { ...row, active: row.active === 1 } : null;
}

export async function upsertEntitlementCache(connection, cache) {
  await connection.runAsync(
    `INSERT OR REPLACE INTO EntitlementCache (id, active, productId, expiresAt, checkedAt)
     VALUES (1, ?, ?, ?, ?)`,
    [Number(cache.active), cache.productId, cache.expiresAt, cache.checkedAt],
  );
}

export async function deleteEntitlementCache(connection) {
  await connection.runAsync('DELETE FROM EntitlementCache');
}
