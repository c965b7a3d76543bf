import { View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const CELL_PADDING = 3;

/**
 * Large buttons for `{ value, label, accessibilityLabel? }` options. `onSelect` receives the pressed
 * value. They are radio buttons, or checkboxes with `isMultiple`.
 */
export default function OptionGrid({
  label,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  columnCount = options.length,
  textVariant = 'heading',
}) {
  const styles = useStyles();
  // Round down, because widths that sum to slightly over 100% would wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.option, isSelected && styles.selectedOption]}>
              <AppText
                variant={textVariant}
                color={isSelected ? 'onAccent' : 'textPrimary'}
                align="center"
                // A cell has a fixed width, so a larger label would break inside a word.
                maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  selectedOption: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
