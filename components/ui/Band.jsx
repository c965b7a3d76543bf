import { StyleSheet, View } from 'react-native';
import { ELEVATION, RADIUS } from '../../assets/theme/tokens';
import { useIsNarrowScreen, usePalette } from '../../utils/theme';
import AppText from './AppText';
import LineArt from './LineArt';

const DRAWING_WIDTH = { narrow: 52, regular: 88 };

/** A flat colour area with a heading and a LineArt `drawing` beside it. Children use `onBand`. */
export default function Band({
  color = 'bandAccent',
  overline,
  overlineColor = 'onBand',
  title,
  titleVariant = 'display',
  drawing,
  style,
  children,
  ...viewProps
}) {
  const palette = usePalette();
  const isNarrowScreen = useIsNarrowScreen();
  const drawingWidth = isNarrowScreen ? DRAWING_WIDTH.narrow : DRAWING_WIDTH.regular;

  return (
    <View style={[styles.band, { backgroundColor: palette[color] }, style]} {...viewProps}>
      <View style={styles.header}>
        <View style={styles.headings}>
          {overline && (
            <AppText variant="overline" color={overlineColor}>
              {overline}
            </AppText>
          )}
          <AppText variant={isNarrowScreen ? 'title' : titleVariant} color="onBand" role="heading">
            {title}
          </AppText>
        </View>
        {drawing && <LineArt drawing={drawing} width={drawingWidth} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: 10, padding: 20, borderRadius: RADIUS.band, boxShadow: ELEVATION.band },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  headings: { flex: 1, gap: 2 },
});
