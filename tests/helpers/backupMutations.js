// Generates random edits of a backup's content: at any depth, to plausible and to extreme values.

import * as fc from 'fast-check';
import { createBackupText, readSampleBackup } from './backups';

const DATES = ['1970-01-01', '2026-12-14', '2027-01-11', '2027-01-12', '2199-12-31'];
const NUMBERS = [-1, 0, 0.5, 1, 2, 3, 5, 10, 30, 200, 350, 1e9, 2 ** 31 - 1, 1e308];
const KEYWORDS = ['max', 'power', 'in_progress', 'completed', 'abandoned', 'lb', 'sets', 'active'];

function listNodes(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listNodes(child, [...path, key]),
  ]);
}

/** A value of the same type often passes the schema, and so reaches the checks behind it. */
function generateSimilarValue(value) {
  if (typeof value === 'boolean') return fc.constant(!value);
  if (typeof value === 'number') return fc.constantFrom(null, value + 1, value - 1, ...NUMBERS);
  if (value === null) return fc.constantFrom(1, 2, 5, ...DATES);
  if (Array.isArray(value)) return fc.shuffledSubarray([...value, value[0]]);
  if (/^\d{4}-\d\d-\d\d/.test(value)) {
    return fc.constantFrom(...DATES.map((date) => date + value.slice(date.length)));
  }
  return fc.constantFrom(...KEYWORDS);
}

const mutation = fc.constantFrom(...listNodes(readSampleBackup())).chain(({ path, value }) =>
  fc.record({
    path: fc.constant(path),
    value: fc.oneof(
      { weight: 8, arbitrary: generateSimilarValue(value) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
      { weight: 1, arbitrary: fc.constant(undefined) },
    ),
  }),
);

export const backupMutations = fc.array(mutation, { minLength: 1, maxLength: 2 });

/** Returns the text of the sample backup with each `{ path, value }` applied. */
export function applyMutations(mutations) {
  return createBackupText((backup) => {
    for (const { path, value } of mutations) {
      const parent = path.slice(0, -1).reduce((node, key) => node?.[key], backup);
      // An earlier mutation can have replaced the parent.
      if (typeof parent === 'object' && parent !== null)
        parent[path.at(-1)] = structuredClone(value);
    }
  });
}
