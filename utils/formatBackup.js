import { BackupError, MAX_BACKUP_MEGABYTES } from '../domain/backup';
import { isLocalDate } from '../domain/dates';
import { LOG_DATE_FIELDS } from '../domain/logTables';
import { formatDatePattern } from './formatTime';
import { t } from './i18n';

/** The BackupError codes that concern the file as a whole. The others concern its content. */
const FILE_ERROR_CODES = [
  'unreadable',
  'tooLarge',
  'empty',
  'truncated',
  'notUtf8',
  'csv',
  'otherFormat',
  'newerVersion',
];
const MAX_QUOTED_LENGTH = 30;

/** "11 Jan 2027" */
export function formatBackupDate(localDate) {
  return formatDatePattern(localDate, 'd MMM yyyy');
}

/** "1,402" */
export function formatRecordCount(value) {
  return t('logTable.count', { value });
}

/** "session 12 (11 Jan 2027)". The record comes from a file, so it can have any shape. */
function formatRecordName({ tableName, recordIndex, record }, recordType) {
  const number = recordIndex + 1;
  const localDate = record?.[LOG_DATE_FIELDS[tableName]];
  if (typeof localDate !== 'string' || !isLocalDate(localDate)) {
    return t('restoreBackup.damage.record', { recordType, number });
  }
  const date = formatBackupDate(localDate);
  return t('restoreBackup.damage.datedRecord', { recordType, number, date });
}

/** Returns null for a value that is too long to show. */
function formatValue(value) {
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  const isShortText = typeof value === 'string' && value.length <= MAX_QUOTED_LENGTH;
  return isShortText ? t('restoreBackup.damage.quotedValue', { value }) : null;
}

function formatDamage({ code, details }) {
  if (details.tableName === undefined) return t(`restoreBackup.damage.${code}`);
  const recordType = t(`restoreBackup.recordType.${details.tableName}`);
  if (code === 'missingTable') return t('restoreBackup.damage.missingTable', { recordType });

  const value = formatValue(details.value);
  const key = code === 'invalidValue' && value === null ? 'invalidContent' : code;
  return t(`restoreBackup.damage.${key}`, {
    recordType,
    record: formatRecordName(details, recordType),
    field: details.field && t(`restoreBackup.field.${details.field}`),
    value,
  });
}

/** Returns the `{ title, message }` that explains a rejection of `pickBackup`. */
export function formatBackupRefusal(error) {
  const code = error instanceof BackupError ? error.code : 'unreadable';
  if (FILE_ERROR_CODES.includes(code)) {
    return {
      title: t(`restoreBackup.refusal.${code}.title`),
      message: t(`restoreBackup.refusal.${code}.message`, { maxMegabytes: MAX_BACKUP_MEGABYTES }),
    };
  }
  return {
    title: t('restoreBackup.damage.title'),
    message: t('restoreBackup.damage.message', { cause: formatDamage(error) }),
  };
}
