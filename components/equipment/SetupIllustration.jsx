import { View } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';
import { FONT_FAMILY, RADIUS, SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles, usePalette } from '../../utils/theme';
import { SETUP_DRAWINGS } from './setupDrawings';

/** The sets of SVG props that the drawings apply. An opaque shape hides the lines behind it. */
function createPaints(palette) {
  return {
    faint: { opacity: 0.5 },
    opaque: { fill: palette.bandAccent },
    shaded: { fill: palette.bandInset },
    solid: { fill: palette.onBand },
    highlight: { fill: palette.action, stroke: 'none' },
    onHighlight: { stroke: palette.bandAccent },
    cord: { stroke: palette.action, strokeWidth: 2.5 },
  };
}

/** The drawing of `topic`, a key of SETUP_DRAWINGS. `hasMarkers` numbers its instructions. */
export default function SetupIllustration({ topic, height = 240, hasMarkers = false }) {
  const styles = useStyles();
  const palette = usePalette();
  const { drawShapes, markers } = SETUP_DRAWINGS[topic];

  return (
    <View accessible role="img" aria-label={t(`setupGuide.${topic}.drawing`)} style={styles.frame}>
      <Svg aria-hidden width="100%" height={height} viewBox="0 0 320 250">
        <G
          fill="none"
          stroke={palette.onBand}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawShapes(createPaints(palette))}
        </G>
        {hasMarkers &&
          markers.map(([x, y], index) => (
            <G key={index} transform={`translate(${x} ${y})`}>
              <Circle r={11} fill={palette.onBand} />
              <Text
                y={5.5}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.display}
                fontSize={16}
                fill={palette.bandAccent}
              >
                {index + 1}
              </Text>
            </G>
          ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    paddingVertical: SPACING.compact,
    borderRadius: RADIUS.control,
    backgroundColor: palette.bandAccent,
  },
}));
