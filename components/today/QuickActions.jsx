import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import Button from '../ui/Button';

/** The secondary actions under the day's card. Moving needs a `movableSession`. */
export default function QuickActions({ movableSession, onMove, onLogTweak }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {movableSession && (
        <Button
          label={t('schedule.move.open')}
          variant="text"
          icon={faCalendarDay}
          onPress={() => onMove(movableSession)}
          style={styles.button}
        />
      )}
      <Button
        label={t('common.logTweak')}
        variant="text"
        icon={faBandage}
        onPress={onLogTweak}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.compact,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
