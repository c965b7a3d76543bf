import { selectLogRecords } from '../database/allRecords';
import { selectProfile } from '../database/profile';
import { formatCsv } from '../utils/formatCsv';
import { t } from '../utils/i18n';

/** Opens the share sheet with a CSV file of one of LOG_TABLE_NAMES, in the climber's units. */
export async function shareCsv({ database, clock, files }, { tableName }) {
  const { units } = await database.read(selectProfile);
  const records = await database.read((connection) => selectLogRecords(connection, tableName));
  await files.shareFile({
    fileName: `twenty-mil-${t(`csv.fileName.${tableName}`)}-${clock.getLocalDate()}.csv`,
    mimeType: 'text/csv',
    text: formatCsv({ tableName, records, units }),
  });
}
