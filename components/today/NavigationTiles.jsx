import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import AppText from '../ui/AppText';
import LineArt from '../ui/LineArt';
import Touchable from '../ui/Touchable';

const TILES = [
  { routeName: 'Protocols', color: 'bandAccent', drawing: 'hangboard' },
  { routeName: 'Progress', color: 'bandProgress', drawing: 'chart' },
  { routeName: 'History', color: 'bandHistory', drawing: 'calendar' },
  { routeName: 'Settings', color: 'bandNeutral', drawing: 'sliders' },
];

/** The four tiles that lead to the rest of the app. `onOpen` receives a route name. */
function NavigationTiles({ onOpen }) {
  const palette = usePalette();
  return (
    <View style={styles.grid}>
      {TILES.map(({ routeName, color, drawing }) => (
        <Touchable
          key={routeName}
          label={t(`today.tile.${routeName}`)}
          onPress={() => onOpen(routeName)}
          style={[styles.tile, { backgroundColor: palette[color] }]}
        >
          <AppText variant="heading" color="onBand" maxFontSizeMultiplier={MAX_FONT_SCALE.title}>
            {t(`today.tile.${routeName}`)}
          </AppText>
          <View style={styles.drawing}>
            <LineArt drawing={drawing} width={88} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export default memo(NavigationTiles);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: 10,
    paddingLeft: SPACING.gap,
    borderRadius: RADIUS.card,
  },
  drawing: { alignSelf: 'flex-end', marginRight: 10 },
});
