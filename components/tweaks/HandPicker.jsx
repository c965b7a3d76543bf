import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../assets/theme/tokens';
import { FINGERS } from '../../domain/limits';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

// Coordinates describe a left hand with its palm towards the viewer. A right hand mirrors them.
const CANVAS = { width: 284, height: 226 };
const FINGER = { firstX: 66, pitch: 54, width: 49, baseY: 152 };
const FINGERTIP_Y = { index: 22, middle: 2, ring: 16, little: 50 };
const PALM_PATH =
  'M66 140H277V190Q277 212 268 226H58Q44 214 34 192L6 142a21 21 0 0 1 36-21L58 148Q66 160 66 140z';

/** Positions along a finger, from 0 at its tip to 1 at its base. */
const JOINT_POSITIONS = [0.32, 0.63];
const LOCATION_POSITIONS = { A2: 0.84, A3: 0.63, PIP: 0.63, A4: 0.475 };

function getFingerX(hand, finger) {
  const leftHandX = FINGER.firstX + FINGERS.indexOf(finger) * FINGER.pitch;
  return hand === 'L' ? leftHandX : CANVAS.width - leftHandX - FINGER.width;
}

function getFingerY(finger, position) {
  return FINGERTIP_Y[finger] + position * (FINGER.baseY - FINGERTIP_Y[finger]);
}

function FingerShape({ hand, finger, isSelected }) {
  const palette = usePalette();
  const leftX = getFingerX(hand, finger);
  const creases = JOINT_POSITIONS.map(
    (position) => `M${leftX + 12} ${getFingerY(finger, position)}h25`,
  );

  return (
    <G>
      <Rect
        x={leftX}
        y={FINGERTIP_Y[finger]}
        width={FINGER.width}
        height={FINGER.baseY + 20 - FINGERTIP_Y[finger]}
        rx={FINGER.width / 2}
        fill={isSelected ? palette.bandAccent : palette.illustration}
      />
      <Path
        d={creases.join('')}
        stroke={isSelected ? palette.onBand : palette.controlBorder}
        strokeOpacity={0.7}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

function LocationMarker({ hand, finger, location }) {
  const palette = usePalette();
  const leftX = getFingerX(hand, finger);
  const markerY = getFingerY(finger, LOCATION_POSITIONS[location]);
  return (
    <G>
      <Rect x={leftX + 4} y={markerY - 12} width={41} height={24} rx={9} fill={palette.action} />
      <SvgText
        x={leftX + FINGER.width / 2}
        y={markerY + 4.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILY.extraBold}
        fontSize={12}
        fill={palette.onAction}
      >
        {t(`tweak.location.${location}`)}
      </SvgText>
    </G>
  );
}

/** A hand whose four fingers are radio buttons. `finger` and `location` may be null. */
export default function HandPicker({ hand, finger, location, onSelectFinger }) {
  const palette = usePalette();
  const mirrorTransform = hand === 'R' ? `translate(${CANVAS.width} 0) scale(-1 1)` : 'scale(1 1)';
  const hasMarker = finger !== null && location !== null && location !== 'other';
  const formatPercentOfWidth = (length) => `${(length / CANVAS.width) * 100}%`;

  return (
    <View role="radiogroup" aria-label={t('tweak.fingerLabel')} style={styles.picker}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Path d={PALM_PATH} transform={mirrorTransform} fill={palette.illustration} />
        {FINGERS.map((name) => (
          <FingerShape key={name} hand={hand} finger={name} isSelected={name === finger} />
        ))}
        {hasMarker && <LocationMarker hand={hand} finger={finger} location={location} />}
      </Svg>
      {FINGERS.map((name) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`tweak.finger.${name}`)}
          aria-checked={name === finger}
          onPress={() => onSelectFinger(name)}
          style={[
            styles.target,
            {
              left: formatPercentOfWidth(
                getFingerX(hand, name) - (FINGER.pitch - FINGER.width) / 2,
              ),
              width: formatPercentOfWidth(FINGER.pitch),
            },
          ]}
        >
          {/* A label is part of the drawing and has only its finger's width. */}
          <AppText
            variant="captionBold"
            color={name === finger ? 'textPrimary' : 'textSecondary'}
            allowFontScaling={false}
          >
            {t(`tweak.finger.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { width: '100%', aspectRatio: CANVAS.width / CANVAS.height },
  target: {
    position: 'absolute',
    top: 0,
    bottom: '10%',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
