import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The dark bar at the top of a screen. It has a back button when `onBack` is given. */
export default function ScreenHeader({ title, detail, onBack }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {onBack && (
          <Touchable label={t('common.back')} onPress={() => onBack()} style={styles.backButton}>
            <Icon icon={faArrowLeft} size={21} color="onBand" />
          </Touchable>
        )}
        <AppText
          variant="heading"
          color="onBand"
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE.display}
          style={styles.title}
        >
          {title}
        </AppText>
        {detail && (
          <AppText
            variant="captionBold"
            color="onHeaderMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.title}
          >
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { backgroundColor: palette.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 52,
    paddingHorizontal: SPACING.page,
  },
  backButton: {
    width: TARGET_SIZE.minimum,
    height: TARGET_SIZE.minimum,
    marginLeft: -SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
}));
