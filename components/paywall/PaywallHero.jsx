import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import LineArt from '../ui/LineArt';
import Row from '../ui/Row';

const COMPACT_WINDOW_HEIGHT = 700;
const DRAWING_ASPECT_RATIO = 1.5;
const DRAWING_WIDTH = { min: 96, max: 250, corner: 72 };

/** In a compact window, the Delete link takes the height of all but the first benefit. */
function listBenefits({ hasTrainingData, isCompact }) {
  if (!hasTrainingData) return t('paywall.hero.benefits', { returnObjects: true });
  const benefits = t('paywall.hero.returningBenefits', { returnObjects: true });
  return isCompact ? benefits.slice(0, 1) : benefits;
}

/**
 * The Paywall's headline and benefits. The drawing takes only the height that the offers leave. With
 * `hasNotice`, a compact window shows only the app name, so that the billing terms stay in view.
 */
export default function PaywallHero({ isExpired, hasTrainingData, hasNotice }) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [freeHeight, setFreeHeight] = useState(0);
  const drawingWidth = Math.min(freeHeight * DRAWING_ASPECT_RATIO, DRAWING_WIDTH.max);
  const hasLargeDrawing = drawingWidth >= DRAWING_WIDTH.min;
  const isCollapsed = isCompact && hasNotice;
  const headline = isExpired ? t('paywall.hero.expiredTitle') : t('paywall.hero.title');
  const benefits = isCollapsed ? [] : listBenefits({ hasTrainingData, isCompact });

  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <View
        style={styles.freeSpace}
        onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      >
        <View style={[StyleSheet.absoluteFill, styles.largeDrawing]}>
          {hasLargeDrawing && <LineArt drawing="hangboard" width={drawingWidth} />}
        </View>
      </View>
      <Row style={styles.header}>
        <View style={styles.headings}>
          {!isCollapsed && (
            <AppText variant="overline" color="action">
              {t('common.appName')}
            </AppText>
          )}
          <AppText variant={isCompact ? 'title' : 'display'} color="onBand" role="heading">
            {isCollapsed ? t('common.appName') : headline}
          </AppText>
        </View>
        {/* The fixed width keeps the title's line breaks, and so `freeHeight`, stable. */}
        {isCompact && (
          <View style={styles.cornerDrawing}>
            {!hasLargeDrawing && <LineArt drawing="hangboard" width={DRAWING_WIDTH.corner} />}
          </View>
        )}
      </Row>
      {benefits.map((benefit) => (
        <Row key={benefit} style={styles.benefit}>
          <Icon icon={faCheck} size={15} color="action" />
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="onBand"
            style={styles.benefitText}
          >
            {benefit}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hero: {
    flexGrow: 1,
    gap: 5,
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderBottomLeftRadius: RADIUS.band,
    borderBottomRightRadius: RADIUS.band,
    backgroundColor: palette.header,
  },
  compactHero: { gap: 2, paddingBottom: SPACING.gap },
  freeSpace: { flexGrow: 1 },
  largeDrawing: { alignItems: 'center', justifyContent: 'center' },
  cornerDrawing: { width: DRAWING_WIDTH.corner },
  // With large text the corner drawing wraps onto a line above the headings.
  header: { flexWrap: 'wrap-reverse', gap: 0, marginBottom: 2 },
  headings: { flexGrow: 1, flexShrink: 1 },
  benefit: { gap: SPACING.compact },
  benefitText: { flex: 1 },
}));
