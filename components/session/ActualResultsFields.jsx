import { ACTUAL_LOAD_KG } from '../../domain/limits';
import { countAttemptedHangs } from '../../domain/sessions';
import { formatTotalLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AddedLoadField from '../protocols/AddedLoadField';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import NoteField from '../ui/NoteField';
import NumberStepper from '../ui/NumberStepper';

/** Edits `missedHangs`, `actualLoadKg` and `note` of a session. `onChange` receives one field. */
export default function ActualResultsFields({ session, profile, onChange }) {
  const attemptedCount = countAttemptedHangs(session);
  return (
    <>
      {attemptedCount > 0 && (
        <Card title={t('rpeEntry.missedHangs')} subtitle={t('rpeEntry.missedHangsHint')}>
          <NumberStepper
            label={t('rpeEntry.missedHangs')}
            value={session.missedHangs}
            onChange={(missedHangs) => onChange({ missedHangs })}
            range={{ min: 0, max: attemptedCount }}
          />
        </Card>
      )}
      <Card
        title={t('rpeEntry.actualLoad')}
        accessory={
          session.actualLoadKg !== null && (
            <AppText variant="captionBold" color="textSecondary">
              {formatTotalLoad(session.actualLoadKg, profile.units)}
            </AppText>
          )
        }
      >
        <AddedLoadField
          totalKg={session.actualLoadKg}
          fallbackTotalKg={session.setupLoadKg}
          onChange={(actualLoadKg) => onChange({ actualLoadKg })}
          totalRangeKg={ACTUAL_LOAD_KG}
          profile={{ ...profile, bodyWeightKg: session.bodyWeightKg }}
        />
      </Card>
      <NoteField
        value={session.note}
        onChange={(note) => onChange({ note })}
        placeholder={t('rpeEntry.notePlaceholder')}
      />
    </>
  );
}
