import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { FONT_FAMILY } from '../../assets/theme/tokens';
import { usePalette } from '../../utils/theme';
import { getLayerStyles } from './chartStyles';

// The distance from the middle of a digit to its baseline, as a multiple of the font size.
const BASELINE_OFFSET_EM = 0.35;

/** Draws the result of `createChartGeometry`. */
export default function ChartCanvas({ geometry, color, selectedIndex }) {
  const palette = usePalette();
  const layerStyles = getLayerStyles(palette, color);
  const { width, height, fontSize, plot } = geometry;
  const { x: selectedX, y: selectedY } = geometry.positions[selectedIndex];

  return (
    <Svg aria-hidden width={width} height={height}>
      <G fontFamily={FONT_FAMILY.bold} fontSize={fontSize} fill={palette.textSecondary}>
        {geometry.valueTicks.map(({ label, y }) => (
          <Text key={y} x={0} y={y + BASELINE_OFFSET_EM * fontSize}>
            {label}
          </Text>
        ))}
        {geometry.dateTicks.map(({ label, x }) => (
          <Text key={x} x={x} y={geometry.dateLabelY} textAnchor="middle">
            {label}
          </Text>
        ))}
      </G>
      <Path d={geometry.gridPath} {...layerStyles.grid} />
      <Path d={geometry.periodPath} {...layerStyles.period} />
      <Path d={geometry.fillPath} {...layerStyles.fill} />
      <Path d={geometry.thresholdPath} {...layerStyles.threshold} />
      <Line x1={selectedX} x2={selectedX} y1={plot.top} y2={plot.bottom} {...layerStyles.cursor} />
      <Path d={geometry.linePath} {...layerStyles.line} />
      <Path d={geometry.markerPath} {...layerStyles.marker} />
      <Circle cx={selectedX} cy={selectedY} {...layerStyles.selectedMarker} />
    </Svg>
  );
}
