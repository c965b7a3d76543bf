import Svg, { G } from 'react-native-svg';
import { usePalette } from '../../utils/theme';
import { DRAWINGS } from './drawings';

const CANVAS = { width: 120, height: 84 };

/** A decorative drawing. `drawing` is a key of DRAWINGS and `color` is a palette key. */
export default function LineArt({ drawing, width, color = 'onBand' }) {
  const palette = usePalette();
  const height = (width * CANVAS.height) / CANVAS.width;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
      <G
        fill="none"
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[drawing]({ fill: palette.action, stroke: 'none' })}
      </G>
    </Svg>
  );
}
