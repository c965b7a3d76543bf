import { RADIUS, TARGET_SIZE } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const ICON_SIZE = 16;

/** A round arrow button of the calendar. */
export default function MonthButton({ icon, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Icon icon={icon} size={ICON_SIZE} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    padding: (TARGET_SIZE.minimum - ICON_SIZE) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
}));
