import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TARGET_SIZE, TONES } from '../../assets/theme/tokens';
import { usePalette } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tinted message. With `onPress` it is a button. `tone` is a key of TONES. */
export default function Notice({ tone = 'accent', icon = faCircleInfo, title, message, onPress }) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  const style = [styles.notice, { backgroundColor: palette[background] }];
  const content = (
    <>
      <Icon icon={icon} size={22} color={foreground} />
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyBold" color={foreground}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  const label = [title, message].filter(Boolean).join(title?.endsWith('.') ? ' ' : '. ');
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
      <Icon icon={faChevronRight} size={15} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: TARGET_SIZE.minimum,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
