import { useEffect, useEffectEvent, useState } from 'react';
import { RADIUS, TARGET_SIZE } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

/** A round icon button that calls `onStep` on a tap, and repeatedly while it is held. */
export default function RepeatButton({ label, icon, isDisabled, onStep }) {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while held may never receive onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    repeatStep();
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: TARGET_SIZE.mainAction,
    height: TARGET_SIZE.mainAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
}));
