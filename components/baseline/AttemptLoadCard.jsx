import { calculateHangPercent, getTotalLoadRange } from '../../domain/baselineTest';
import { calculateAddedLoad, calculateTotalLoad } from '../../domain/loads';
import { formatTotalLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AddedLoadField from '../protocols/AddedLoadField';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** Edits an attempt's `addedKg`, which is null while the typed text is invalid. */
export default function AttemptLoadCard({ addedKg, profile, onChange, children }) {
  const { bodyWeightKg, units } = profile;
  const totalKg = addedKg === null ? null : calculateTotalLoad(addedKg, bodyWeightKg);

  function changeTotalLoad(nextTotalKg) {
    onChange(nextTotalKg === null ? null : calculateAddedLoad(nextTotalKg, bodyWeightKg));
  }

  return (
    <Card>
      <AddedLoadField
        totalKg={totalKg}
        totalRangeKg={getTotalLoadRange(bodyWeightKg)}
        profile={profile}
        onChange={changeTotalLoad}
      />
      {totalKg !== null && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('baselineTest.loadSummary', {
            total: formatTotalLoad(totalKg, units),
            percent: calculateHangPercent(addedKg, bodyWeightKg),
          })}
        </AppText>
      )}
      {children}
    </Card>
  );
}
