import { answeredSuggestionSchema } from '../domain/schemas/training';
import { defineTable, selectValues, upsertRecord } from './records';

export const ANSWERED_SUGGESTION_TABLE = defineTable({
  name: 'AnsweredSuggestion',
  schema: answeredSuggestionSchema,
  primaryKey: 'causeKey',
});

export function selectAnsweredCauseKeys(connection) {
  return selectValues(connection, 'SELECT causeKey AS value FROM AnsweredSuggestion');
}

export function upsertAnsweredSuggestion(connection, causeKey) {
  return upsertRecord(connection, ANSWERED_SUGGESTION_TABLE, { causeKey });
}
