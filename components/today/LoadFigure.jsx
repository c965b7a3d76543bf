import { StyleSheet, View } from 'react-native';
import { calculateSetup } from '../../domain/equipment';
import { convertFromKg } from '../../domain/units';
import { formatLoad, formatSigned, formatTotalLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';

/** The loadable weight to add or remove in large digits, over the total `loadKg`, on a Band. */
export default function LoadFigure({ loadKg, profile }) {
  const { units } = profile;
  const addedWeight = convertFromKg(calculateSetup(loadKg, profile).addedKg, units);
  const direction = addedWeight < 0 ? 'assisted' : 'added';

  return (
    <View accessible role="group" aria-label={formatLoad(loadKg, profile)} style={styles.figure}>
      {addedWeight === 0 ? (
        <AppText variant="title" color="onBand">
          {t('today.session.bodyWeight')}
        </AppText>
      ) : (
        <View style={styles.addedLoad}>
          <AppText variant="numeral" color="onBand">
            {formatSigned(addedWeight)}
          </AppText>
          <AppText variant="heading" color="onBand" style={styles.unit}>
            {t(`today.session.${direction}`, { unit: t(`unit.${units}`) })}
          </AppText>
        </View>
      )}
      <AppText variant="captionBold" color="onHeaderMuted">
        {formatTotalLoad(loadKg, units)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  addedLoad: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  unit: { flexShrink: 1 },
});
