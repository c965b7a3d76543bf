import { readFileSync } from 'node:fs';
import path from 'node:path';
import { shareBackup } from '../../services/backup';
import { pickBackup, restoreBackup } from '../../services/restore';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

/** Returns a new copy of the content of the version 1 backup. */
export function readSampleBackup() {
  return JSON.parse(readFixture('version-1.json').toString());
}

/** Returns the text of the version 1 backup after `modifyBackup` has changed its content. */
export function createBackupText(modifyBackup) {
  const backup = readSampleBackup();
  modifyBackup?.(backup);
  return JSON.stringify(backup);
}

export async function exportBackupText(context) {
  await shareBackup(context);
  return context.files.sharedFiles.at(-1).text;
}

/** Picks and restores a file. `content` is text or bytes. */
export async function restoreFile(context, content) {
  context.files.setPickedFile(content);
  return restoreBackup(context, await pickBackup(context));
}
