import { View } from 'react-native';
import { RADIUS } from '../../assets/theme/tokens';
import { CHECK_IN_RATING, listIntegers } from '../../domain/limits';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import ValueRow from '../ui/ValueRow';
import ScaleEnds from './ScaleEnds';

/** A stored rating of a check-in `field`, drawn on its scale. */
export default function RatingMeter({ field, value }) {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <ValueRow
        label={t(`checkIn.${field}.name`)}
        value={t('checkIn.rating', { value, max: CHECK_IN_RATING.max })}
      />
      <View style={styles.track}>
        {listIntegers(CHECK_IN_RATING).map((rating) => (
          <View key={rating} style={[styles.segment, rating <= value && styles.filledSegment]} />
        ))}
      </View>
      <ScaleEnds field={field} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  meter: { gap: 6, paddingVertical: 6 },
  track: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 10, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  filledSegment: { backgroundColor: palette.accent },
}));
