import { View } from 'react-native';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import ActualResultsCard from './ActualResultsCard';
import RpeGrid from './RpeGrid';

/** The RPE question with its buttons, and the prefilled results. `onChange` receives one field. */
export default function RatingFields({ session, profile, onChange }) {
  const { rpe } = session;
  const { targetRpe } = session.paramsSnapshot;
  return (
    <>
      <View>
        <AppText variant="display" role="heading">
          {t('rpeEntry.question')}
        </AppText>
        <AppText color="textSecondary">{t('rpeEntry.explanation', { targetRpe })}</AppText>
      </View>
      <ActualResultsCard session={session} profile={profile} onChange={onChange} />
      <RpeGrid value={rpe} targetRpe={targetRpe} onChange={(value) => onChange({ rpe: value })} />
      <AppText color="textSecondary" align="center">
        {rpe === null
          ? t('rpeEntry.prompt')
          : t('rpeScale.selection', { rpe, hint: t(`rpeScale.hint.${rpe}`) })}
      </AppText>
    </>
  );
}
