import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { calculateAddedLoad } from '../../domain/loads';
import { areActualResultsValid, countPlannedHangs } from '../../domain/sessionReview';
import { countCompletedHangs } from '../../domain/sessions';
import { formatAddedLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ActualResultsFields from './ActualResultsFields';

function formatSummary(session, units) {
  return t('rpeEntry.summary', {
    completedCount: countCompletedHangs(session),
    plannedCount: countPlannedHangs(session.paramsSnapshot),
    load: formatAddedLoad(calculateAddedLoad(session.actualLoadKg, session.bodyWeightKg), units),
  });
}

/** Summarizes the hangs and load of a session, and opens ActualResultsFields in a sheet. */
export default function ActualResultsCard({ session, profile, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const isValid = areActualResultsValid(session);
  const summary = isValid ? formatSummary(session, profile.units) : t('rpeEntry.invalidDetails');
  const prompt = t(session.note === '' ? 'rpeEntry.editDetails' : 'rpeEntry.editDetailsAndNote');

  return (
    <>
      <Card
        label={`${summary}. ${prompt}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <View style={styles.text}>
          <AppText variant="bodyBold" color={isValid ? 'textPrimary' : 'danger'}>
            {summary}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {prompt}
          </AppText>
        </View>
        <Icon icon={faPen} color="accent" />
      </Card>
      {isSheetOpen && (
        <BottomSheet
          title={t('rpeEntry.detailsTitle')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} isDisabled={!isValid} onPress={closeSheet} />}
        >
          <ActualResultsFields session={session} profile={profile} onChange={onChange} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.gap },
  text: { flex: 1 },
});
