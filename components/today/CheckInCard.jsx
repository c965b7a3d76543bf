import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { classifyCheckIn } from '../../domain/dailyPlan';
import { formatCheckInRatings } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import ReadinessRing from '../checkIn/ReadinessRing';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';

function describeCheckIn(checkIn, isTrainingDay) {
  if (checkIn === null) {
    const title = t('today.checkIn.due');
    return { title, message: t('today.checkIn.dueMessage'), label: title };
  }
  const category = classifyCheckIn(checkIn);
  // "Ready to train" would contradict the card below it on any other day.
  const isNeutral = category === 'ready' && !isTrainingDay;
  const verdict = t(`today.checkIn.${isNeutral ? 'done' : category}`);
  const ratings = formatCheckInRatings(checkIn);
  const label = t('today.checkIn.edit', { verdict, ratings, readiness: checkIn.readiness });
  return { title: verdict, message: ratings, label };
}

/** Asks for today's check-in, or shows its score once `checkIn` exists. */
export default function CheckInCard({ checkIn, isTrainingDay, onPress }) {
  const styles = useStyles();
  const { title, message, label } = describeCheckIn(checkIn, isTrainingDay);
  const isDue = checkIn === null;

  return (
    <Card label={label} onPress={onPress} style={[styles.card, isDue && styles.dueCard]}>
      {isDue ? (
        <IconBadge icon={faHand} bandColor="bandAccent" />
      ) : (
        <ReadinessRing readiness={checkIn.readiness} />
      )}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <Icon icon={isDue ? faChevronRight : faPen} color={isDue ? 'accent' : 'textSecondary'} />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: 11,
    paddingRight: SPACING.page,
  },
  dueCard: { borderColor: palette.accent },
  text: { flex: 1 },
}));
