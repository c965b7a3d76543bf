import {
  countLogRecordsAfter,
  replaceAllRecords,
  selectRecordCounts,
} from '../database/allRecords';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../domain/backup';
import { parseBackup } from './backupFormat';
import { syncReminders } from './reminders';
import { recoverInterruptedSession } from './startup';

const BYTES_PER_MEGABYTE = 1_000_000;

async function readBackupFile(file) {
  try {
    if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new BackupError('tooLarge');
    }
    return parseBackup(await file.readBytes());
  } finally {
    await file.deleteCopy().catch((error) => {
      console.warn('deleteCopy failed; the system or deleteAllData removes the cached file', error);
    });
  }
}

/**
 * Lets the climber pick a file and validates it, without a write. Returns null after a cancel, or
 * `{ fileName, createdOn, records, storedCounts, newerRecordCount }`, whose last two describe the
 * data that a restore would replace. Rejects with a BackupError for a file that is refused.
 */
export async function pickBackup({ database, files }) {
  const file = await files.pickFile();
  if (file === null) return null;
  const backup = await readBackupFile(file);
  return database.read(async (connection) => ({
    ...backup,
    fileName: file.fileName,
    storedCounts: await selectRecordCounts(connection),
    newerRecordCount: await countLogRecordsAfter(connection, backup.createdOn),
  }));
}

/**
 * Replaces all training data with a result of `pickBackup`, and rejects only if nothing changed.
 * Returns `{ wereRemindersDisabled }`, which is true when a restored reminder lacks permission.
 */
export async function restoreBackup(context, { records }) {
  await context.database.write((connection) => replaceAllRecords(connection, records));
  await recoverInterruptedSession(context);
  try {
    const { wasDenied } = await syncReminders(context);
    return { wereRemindersDisabled: wasDenied };
  } catch (error) {
    console.warn('syncReminders failed after a restore; the next launch repeats it', error);
    return { wereRemindersDisabled: false };
  }
}
