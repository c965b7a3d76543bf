import { indexByProtocolId } from '../domain/protocols';
import { protocolStateSchema } from '../domain/schemas/training';
import { defineTable, selectRecord, selectRecords, upsertRecord } from './records';

export const PROTOCOL_STATE_TABLE = defineTable({
  name: 'ProtocolState',
  schema: protocolStateSchema,
  primaryKey: 'protocolId',
});

/** Returns `{ max, power, capacity }`. */
export async function selectProtocolStates(connection) {
  return indexByProtocolId(await selectRecords(connection, PROTOCOL_STATE_TABLE));
}

export function selectProtocolState(connection, protocolId) {
  return selectRecord(connection, PROTOCOL_STATE_TABLE, 'WHERE protocolId = ?', [protocolId]);
}

export function upsertProtocolState(connection, protocolState) {
  return upsertRecord(connection, PROTOCOL_STATE_TABLE, protocolState);
}
