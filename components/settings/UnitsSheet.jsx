import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { UNITS } from '../../domain/limits';
import { formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ChoiceRow from '../ui/ChoiceRow';

/** Chooses kilograms or pounds. A choice saves at once. */
export default function UnitsSheet({ profile, onSave, onClose }) {
  return (
    <BottomSheet title={t('settings.units.label')} onClose={onClose}>
      <AppText color="textSecondary">{t('settings.units.explanation')}</AppText>
      <View role="radiogroup" aria-label={t('settings.units.label')} style={styles.options}>
        {UNITS.map((units) => (
          <ChoiceRow
            key={units}
            label={t(`settings.units.${units}`)}
            description={t('settings.units.example', {
              weight: formatWeight(profile.bodyWeightKg, units),
            })}
            isSelected={units === profile.units}
            onPress={() => onSave({ units })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.compact } });
