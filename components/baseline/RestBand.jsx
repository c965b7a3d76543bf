import { View } from 'react-native';
import { ELEVATION, RADIUS } from '../../assets/theme/tokens';
import { formatClock } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import CountdownRing from '../timer/CountdownRing';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const RING_SIZE = 128;
const RING_COLORS = { ring: 'timerSetRestRing', track: 'onBandTrack' };

/** The countdown of a rest, small enough to leave room for setting up the hang `nextName`. */
export default function RestBand({ timer, nextName }) {
  const styles = useStyles();
  return (
    <Row style={styles.band}>
      <View style={styles.text}>
        <AppText variant="display" color="onBand" role="heading">
          {t('timer.phase.rest')}
        </AppText>
        <AppText variant="captionBold" color="action">
          {t('baselineTest.rest.next', { name: nextName })}
        </AppText>
      </View>
      <View style={styles.ring}>
        <CountdownRing timer={timer} size={RING_SIZE} colors={RING_COLORS} />
        <AppText
          variant="numeral"
          color="onBand"
          role="timer"
          aria-label={t('timer.secondsLeft', { count: timer.remainingSec })}
          allowFontScaling={false}
          style={styles.digits}
        >
          {formatClock(timer.remainingSec)}
        </AppText>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  band: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: 14,
    paddingLeft: 20,
    borderRadius: RADIUS.band,
    backgroundColor: palette.surfaceInverse,
    boxShadow: ELEVATION.band,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  digits: { bottom: 2, fontSize: 48, fontVariant: ['tabular-nums'] },
}));
