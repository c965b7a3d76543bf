import { selectAllRecords, selectRecordCounts } from '../database/allRecords';
import { serializeBackup } from './backupFormat';
import { getCurrentTime } from './currentTime';

/** Returns the number of stored records, keyed by table name. */
export function loadRecordCounts({ database }) {
  return database.read(selectRecordCounts);
}

/** Opens the share sheet with a backup file. The system does not report whether it was saved. */
export async function shareBackup({ database, clock, files }) {
  const time = getCurrentTime(clock);
  const records = await database.read(selectAllRecords);
  await files.shareFile({
    fileName: `twenty-mil-backup-${time.localDate}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ time, records }),
  });
}
