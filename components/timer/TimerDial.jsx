import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clampToRange } from '../../domain/limits';
import { formatClock } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import CountdownRing from './CountdownRing';

const RING_SIZE = { min: 88, max: 360 };
const MIN_CLOCK_FORMAT_SEC = 60;

// Barlow Condensed's ascent plus descent. Both platforms clip glyphs in a shorter line.
const LINE_HEIGHT_RATIO = 1.2;
// Its digits lie below the centre of their line by this share of the font size.
const DIGIT_OFFSET_RATIO = 0.05;

/** Sizes as shares of the ring's diameter. */
const SIZE_RATIOS = { title: 0.21, titleRow: 0.34, oneDigit: 0.72, twoDigits: 0.62, clock: 0.41 };

function createFontStyle(fontSize) {
  return { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

function getDigitRatio(digits) {
  if (digits.length === 1) return SIZE_RATIOS.oneDigit;
  return digits.length === 2 ? SIZE_RATIOS.twoDigits : SIZE_RATIOS.clock;
}

/**
 * The phase name above the ring and its digits. They fill the space that the other text leaves, so
 * they ignore the font scale.
 */
export default function TimerDial({ timer, title, colors }) {
  const window = useWindowDimensions();
  const [area, setArea] = useState({ width: window.width, height: window.height / 2 });
  const availableSize = Math.min(area.width, area.height / (1 + SIZE_RATIOS.titleRow));
  const ringSize = clampToRange(availableSize, RING_SIZE);

  const { remainingSec } = timer;
  const digits =
    remainingSec < MIN_CLOCK_FORMAT_SEC ? String(remainingSec) : formatClock(remainingSec);
  const digitSize = ringSize * getDigitRatio(digits);

  return (
    <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
      <View style={styles.dial}>
        <View style={{ height: ringSize * SIZE_RATIOS.titleRow }}>
          <AppText
            variant="numeral"
            role="heading"
            color={colors.text}
            align="center"
            allowFontScaling={false}
            style={[styles.title, createFontStyle(ringSize * SIZE_RATIOS.title)]}
          >
            {title}
          </AppText>
        </View>
        <View style={[styles.ringRow, { height: ringSize }]}>
          <CountdownRing timer={timer} size={ringSize} colors={colors} />
          <AppText
            variant="numeral"
            role="timer"
            aria-label={t('timer.secondsLeft', { count: remainingSec })}
            color={colors.text}
            align="center"
            allowFontScaling={false}
            style={[
              styles.digits,
              createFontStyle(digitSize),
              { bottom: digitSize * DIGIT_OFFSET_RATIO },
            ]}
          >
            {digits}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 120 },
  // Absolute, so that the size of the dial cannot change the area that it is computed from.
  dial: { position: 'absolute', inset: 0, justifyContent: 'center' },
  title: { letterSpacing: 2, textTransform: 'uppercase', includeFontPadding: false },
  ringRow: { alignItems: 'center', justifyContent: 'center' },
  digits: { alignSelf: 'stretch', fontVariant: ['tabular-nums'], includeFontPadding: false },
});
