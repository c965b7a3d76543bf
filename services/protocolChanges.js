import { selectProtocolChanges } from '../database/progressionChanges';

/** Returns `{ changes, hasMore }` with the latest `limit` changes of a protocol, newest first. */
export function loadProtocolChanges({ database }, { protocolId, limit }) {
  return database.read(async (connection) => {
    const changes = await selectProtocolChanges(connection, { protocolId, limit: limit + 1 });
    return { changes: changes.slice(0, limit), hasMore: changes.length > limit };
  });
}
