import { View } from 'react-native';
import { RADIUS } from '../../assets/theme/tokens';
import { listIntegers, RPE } from '../../domain/limits';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** From this RPE up, a button also names what was left in reserve. */
const MIN_RESERVE_RPE = 6;
const CELL_PADDING = 4;

/** Eleven large radio buttons, in rows of three. A label that needs more room widens its button. */
export default function RpeGrid({ value, targetRpe, onChange }) {
  const styles = useStyles();

  function renderOption(rpe) {
    const isSelected = rpe === value;
    const isTarget = rpe === targetRpe;
    const label = t(`rpeScale.label.${rpe}`);
    const color = isSelected ? 'onAccent' : 'textPrimary';
    return (
      <Touchable
        key={rpe}
        role="radio"
        label={t(isTarget ? 'rpeScale.targetOption' : 'rpeScale.option', { rpe, label })}
        accessibilityHint={t(`rpeScale.hint.${rpe}`)}
        aria-checked={isSelected}
        onPress={() => onChange(rpe)}
        style={[styles.cell, rpe === RPE.max && styles.lastCell]}
      >
        <View style={[styles.option, isTarget && styles.target, isSelected && styles.selected]}>
          {isTarget && (
            <View style={styles.targetTag}>
              <AppText variant="captionBold" color="accent">
                {t('rpeScale.target')}
              </AppText>
            </View>
          )}
          <View style={styles.text}>
            <AppText variant="display" color={color} style={styles.number}>
              {rpe}
            </AppText>
            <AppText variant="captionBold" color={color}>
              {label}
            </AppText>
            {rpe >= MIN_RESERVE_RPE && (
              <AppText variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
                {t(`rpeScale.reserve.${rpe}`)}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('rpeEntry.question')} style={styles.grid}>
      {listIntegers(RPE).map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, minWidth: '33.33%', padding: CELL_PADDING },
  lastCell: { minWidth: '66.66%' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 80,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  target: { borderStyle: 'dashed', borderColor: palette.accent },
  selected: { borderStyle: 'solid', borderColor: palette.accent, backgroundColor: palette.accent },
  targetTag: {
    // The tag straddles the top border and takes no height at the default font scale.
    marginTop: -9,
    marginBottom: -11,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentMuted,
  },
  text: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 7 },
  number: { marginBottom: -2 },
}));
