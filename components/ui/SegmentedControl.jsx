import { View } from 'react-native';
import { ELEVATION, RADIUS, TARGET_SIZE } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Selects one of a few `{ value, label }` options. Segments wrap when large text needs it. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="captionBold"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TARGET_SIZE.minimum / 2,
    backgroundColor: palette.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    minWidth: TARGET_SIZE.minimum,
    minHeight: TARGET_SIZE.minimum,
    padding: 4,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: palette.surfaceSelected, boxShadow: ELEVATION.card },
  label: { fontSize: 14, textAlign: 'center' },
}));
