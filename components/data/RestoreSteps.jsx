import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Card from '../ui/Card';
import ExplanationRow from '../ui/ExplanationRow';

const STEP_ICONS = { find: faFolderOpen, review: faListCheck, replace: faClockRotateLeft };

/** Explains a restore before a file is picked. */
export default function RestoreSteps() {
  return (
    <>
      <Band
        color="bandProgress"
        overline={t('restoreBackup.overline')}
        title={t('restoreBackup.heading')}
        titleVariant="title"
        drawing="calendar"
      >
        <AppText color="onBand">{t('restoreBackup.message')}</AppText>
      </Band>
      <Card style={styles.steps}>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ExplanationRow
            key={step}
            icon={icon}
            title={t(`restoreBackup.steps.${step}.title`)}
            description={t(`restoreBackup.steps.${step}.message`)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ steps: { gap: SPACING.page } });
