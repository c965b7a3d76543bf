import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_FAMILY, MAX_FONT_SCALE, SPACING } from '../../assets/theme/tokens';
import { listSetFractions } from '../../domain/timerPosition';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import SetProgressBar from './SetProgressBar';
import TimerDial from './TimerDial';
import TimerSurface from './TimerSurface';
import UnconfirmedHangsSheet from './UnconfirmedHangsSheet';

const ON_DARK_COLORS = { text: 'onBand', ring: 'onBand', track: 'onBandTrack' };
const PREPARE_COLORS = { ...ON_DARK_COLORS, background: 'timerPrepare' };
const PAUSED_COLORS = { ...ON_DARK_COLORS, background: 'timerPaused' };
const COLORS_BY_PHASE = {
  step: PREPARE_COLORS,
  prepare: PREPARE_COLORS,
  rest: PREPARE_COLORS,
  hang: { background: 'timerHang', text: 'onAction', ring: 'onAction', track: 'timerHangTrack' },
  setRest: { ...ON_DARK_COLORS, background: 'timerSetRest', ring: 'timerSetRestRing' },
};

function selectAppearance({ status, isPaused, phase }, phaseTitle) {
  if (isPaused) return { colors: PAUSED_COLORS, title: t('timer.paused') };
  if (status === 'finished') return { colors: COLORS_BY_PHASE.setRest, title: t('common.done') };
  return { colors: COLORS_BY_PHASE[phase], title: phaseTitle };
}

function formatGestureHints(tapAction, longPressAction) {
  const tap = t(`timer.tap.${tapAction}.hint`);
  if (tapAction === 'stop') return tap;
  return t('timer.hints', { tap, longPress: t(`timer.longPress.${longPressAction}.hint`) });
}

/**
 * The full-screen timer. `timer` is the result of `useTimer`. From top to bottom its optional texts
 * are `leftLabel` and `rightLabel`, `title` (by default the phase's name), `headline` and `caption`.
 *
 * A tap pauses, or ends the timer when `tapAction` is 'stop'. A long-press always ends it, and
 * `longPressAction`, 'end' or 'skip', only chooses the word for that.
 */
export default function TimerView({
  timer,
  leftLabel,
  rightLabel,
  title = t(`timer.phase.${timer.phase}`),
  headline,
  caption,
  tapAction = 'pause',
  longPressAction = 'end',
  hasProgressBar = true,
}) {
  const insets = useSafeAreaInsets();
  const { status, isPaused, phase, segmentIndex, actions } = timer;
  const { colors, title: currentTitle } = selectAppearance(timer, title);
  const currentTapAction = isPaused ? 'resume' : tapAction;

  const announcePhase = useEffectEvent(() => {
    const timeLeft = t('timer.secondsLeft', { count: timer.remainingSec });
    // The instruction comes before a hang, so that speech does not run over its cues.
    const instructions =
      isPaused || phase === 'hang' || phase === 'rest' ? [] : [headline, caption];
    const parts = [currentTitle, timeLeft, ...instructions].filter(Boolean);
    AccessibilityInfo.announceForAccessibility(parts.join(', '));
  });
  useEffect(() => announcePhase(), [segmentIndex, phase, isPaused]);

  const gestureLabels = {
    tap: t(`timer.tap.${currentTapAction}.label`),
    swipe: timer.canSkip ? t('timer.skipAhead') : null,
    longPress: t(`timer.longPress.${longPressAction}.label`),
    longPressProgress: t(`timer.longPress.${longPressAction}.progress`),
  };

  return (
    <>
      <StatusBar style={colors === COLORS_BY_PHASE.hang ? 'dark' : 'light'} />
      <TimerSurface
        color={colors.background}
        labels={gestureLabels}
        onTap={actions[currentTapAction]}
        onLongPress={actions.stop}
        onSwipeLeft={actions.skipSegment}
      >
        <View style={[styles.content, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          {hasProgressBar && (
            <SetProgressBar
              fractions={listSetFractions(timer.timeline, timer.elapsedMs)}
              colors={colors}
            />
          )}
          <Row style={styles.labels}>
            <AppText variant="title" color={colors.text} style={styles.label}>
              {leftLabel}
            </AppText>
            <AppText variant="title" color={colors.text} align="right" style={styles.label}>
              {rightLabel}
            </AppText>
          </Row>
          <TimerDial timer={timer} title={currentTitle} colors={colors} />
          <View style={styles.instructions}>
            <AppText variant="title" color={colors.text} align="center">
              {headline}
            </AppText>
            <AppText
              variant="button"
              color={colors.text}
              align="center"
              // At this limit it matches the hints at font scale 2, and leaves room for the digits.
              maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </View>
          <AppText variant="captionBold" color={colors.text} align="center">
            {formatGestureHints(currentTapAction, longPressAction)}
          </AppText>
        </View>
      </TimerSurface>
      {status === 'confirming' && (
        <UnconfirmedHangsSheet
          count={timer.unconfirmedHangCount}
          onConfirm={actions.confirmHangs}
          onRepeat={actions.repeatHangs}
          onClose={actions.pause}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.compact,
    paddingHorizontal: '6%',
    paddingVertical: SPACING.page,
  },
  labels: { justifyContent: 'space-between' },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  // The minimum height keeps the dial still when the text gains a line.
  instructions: { minHeight: '14%' },
  caption: { fontFamily: FONT_FAMILY.bold },
});
