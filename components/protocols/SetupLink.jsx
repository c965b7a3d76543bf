import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { StyleSheet } from 'react-native';
import { SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** A prescription's set-up sentence, which opens the set-up guide. `color` is a palette key. */
export default function SetupLink({ sentence, color = 'onBand', onPress }) {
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
