import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { LOG_TABLE_NAMES } from '../../domain/logTables';
import { indexByProtocolId, PROTOCOL_IDS } from '../../domain/protocols';
import { formatBackupDate, formatRecordCount } from '../../utils/formatBackup';
import { formatLoad, formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import ValueRow from '../ui/ValueRow';
import RecordCounts from './RecordCounts';

/** What a result of `pickBackup` holds and, when the phone `hasPlan`, what it would replace. */
export default function BackupPreview({ backup, hasPlan }) {
  const { fileName, createdOn, records, storedCounts, newerRecordCount } = backup;
  const [{ bodyWeightKg, units }] = records.Profile;
  const protocolStates = indexByProtocolId(records.ProtocolState);
  const counts = Object.fromEntries(
    LOG_TABLE_NAMES.map((tableName) => [tableName, records[tableName].length]),
  );

  return (
    <>
      {newerRecordCount > 0 && (
        <Notice
          tone="warning"
          icon={faTriangleExclamation}
          title={t('restoreBackup.newerRecordsTitle')}
          message={t('restoreBackup.newerRecords', { count: newerRecordCount })}
        />
      )}
      <Band
        color="bandProgress"
        overline={t('restoreBackup.createdOn')}
        title={formatBackupDate(createdOn)}
        drawing="document"
      >
        <AppText variant="caption" color="onBand">
          {fileName}
        </AppText>
        <RecordCounts counts={counts} />
      </Band>
      {hasPlan && (
        <Card
          title={t('restoreBackup.comparisonTitle')}
          subtitle={t('restoreBackup.comparisonSubtitle')}
        >
          {LOG_TABLE_NAMES.map((tableName) => (
            <ValueRow
              key={tableName}
              label={t(`logTable.${tableName}`)}
              previousValue={formatRecordCount(storedCounts[tableName])}
              value={formatRecordCount(counts[tableName])}
            />
          ))}
        </Card>
      )}
      <Card
        title={t('restoreBackup.loadsTitle')}
        subtitle={t('restoreBackup.loadsSubtitle', { weight: formatWeight(bodyWeightKg, units) })}
      >
        {PROTOCOL_IDS.map((protocolId) => (
          <ValueRow
            key={protocolId}
            label={t(`protocol.shortName.${protocolId}`)}
            value={formatLoad(protocolStates[protocolId].loadKg, { bodyWeightKg, units })}
          />
        ))}
      </Card>
    </>
  );
}
