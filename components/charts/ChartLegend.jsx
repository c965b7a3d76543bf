import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import { getLayerStyles } from './chartStyles';

const LINE_SWATCH = 'M0 6H14';
const AREA_SWATCH = 'M0 0H14V12H0Z';
const SWATCH_PATHS = {
  line: LINE_SWATCH,
  fill: AREA_SWATCH,
  threshold: LINE_SWATCH,
  period: AREA_SWATCH,
};

/** Explains the layers that have a text in `labelsByLayer`. */
export default function ChartLegend({ labelsByLayer, color }) {
  const layerStyles = getLayerStyles(usePalette(), color);
  const layers = Object.keys(SWATCH_PATHS).filter((layer) => labelsByLayer[layer]);
  if (layers.length === 0) return null;

  return (
    <Row style={styles.legend}>
      {layers.map((layer) => (
        <Row key={layer} style={styles.item}>
          <Svg aria-hidden width={14} height={12} style={styles.swatch}>
            <Path d={SWATCH_PATHS[layer]} {...layerStyles[layer]} />
          </Svg>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {labelsByLayer[layer]}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', rowGap: 0 },
  item: { maxWidth: '100%', gap: 6 },
  swatch: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
