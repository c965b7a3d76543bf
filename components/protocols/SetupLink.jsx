import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { StyleSheet } from 'react-native';
import { SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { calculateSetup } from '../../domain/equipment';
import { formatSetup } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** The set-up sentence of a total load, which opens the set-up guide. `color` is a palette key. */
export default function SetupLink({ loadKg, profile, color = 'onBand', onPress }) {
  const sentence = formatSetup(calculateSetup(loadKg, profile), profile.units);
  return (
    <Touchable
      label={sentence}
      accessibilityHint={t('setup.openGuide')}
      onPress={onPress}
      style={styles.link}
    >
      <AppText variant="captionBold" color={color} style={styles.sentence}>
        {sentence}
      </AppText>
      <Icon icon={faCircleQuestion} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.compact,
    minHeight: TARGET_SIZE.minimum,
    // The target extends into the gaps around it, so that one line of text keeps its rhythm.
    marginVertical: -10,
    paddingVertical: 10,
  },
  sentence: { flexShrink: 1 },
});
