import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import RecordCounts from '../components/data/RecordCounts';
import AppText from '../components/ui/AppText';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import Icon from '../components/ui/Icon';
import ListGroup from '../components/ui/ListGroup';
import ListRow from '../components/ui/ListRow';
import Screen from '../components/ui/Screen';
import { LOG_TABLE_NAMES } from '../domain/logTables';
import { useFileShare } from '../hooks/useFileShare';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { loadRecordCounts, shareBackup } from '../services/backup';
import { shareCsv } from '../services/csvExport';
import { t } from '../utils/i18n';

const TABLE_ICONS = {
  Session: faStopwatch,
  CheckIn: faCalendarCheck,
  Tweak: faBandage,
  BaselineTest: faGaugeHigh,
};

/** Hands a backup, or one table of the log as CSV, to the system share sheet. */
export default function BackupScreen({ navigation }) {
  const { profile } = useTrainingData();
  const { data: counts } = useScreenQuery(loadRecordCounts);
  const { shareFile, isSharing } = useFileShare();

  const footer = (
    <Button
      label={t('backup.action')}
      icon={faArrowUpFromBracket}
      isBusy={isSharing}
      onPress={() => shareFile(shareBackup)}
    />
  );

  return (
    <Screen title={t('backup.title')} onBack={navigation.goBack} footer={footer}>
      <Band
        overline={t('backup.overline')}
        title={t('backup.heading')}
        titleVariant="title"
        drawing="document"
      >
        <AppText color="onBand">{t('backup.message')}</AppText>
        <RecordCounts counts={counts} />
      </Band>
      <ListGroup title={t('backup.csvTitle')}>
        {LOG_TABLE_NAMES.map((tableName) => {
          const name = t(`logTable.${tableName}`);
          const isEmpty = counts?.[tableName] === 0;
          return (
            <ListRow
              key={tableName}
              icon={TABLE_ICONS[tableName]}
              label={name}
              aria-label={t('backup.csvAction', { name })}
              description={isEmpty ? t('backup.csvEmpty') : t(`backup.csvContent.${tableName}`)}
              accessory={<Icon icon={faArrowUpFromBracket} color="textSecondary" />}
              isDisabled={isEmpty}
              onPress={() => shareFile(shareCsv, { tableName })}
            />
          );
        })}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('backup.footnote', { unit: t(`unit.${profile.units}`) })}
      </AppText>
    </Screen>
  );
}
