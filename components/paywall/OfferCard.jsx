import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { View } from 'react-native';
import { ELEVATION, RADIUS, SPACING } from '../../assets/theme/tokens';
import { formatOfferPrice } from '../../utils/formatStore';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Touchable from '../ui/Touchable';

/** One subscription as a radio button. A price that does not fit beside the name wraps under it. */
export default function OfferCard({ offer, isSelected, isDisabled, onSelect }) {
  const styles = useStyles();
  const name = t(`store.plan.${offer.period}`);
  const trialLabel = offer.trialDays ? t('paywall.trial', { trialDays: offer.trialDays }) : null;

  return (
    <Touchable
      role="radio"
      label={[name, formatOfferPrice(offer), trialLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {isSelected ? (
        <Icon icon={faCircleCheck} size={28} color="accent" />
      ) : (
        <View style={styles.emptyIndicator} />
      )}
      <Row style={styles.content}>
        <View style={styles.name}>
          <AppText variant="heading">{name}</AppText>
          {trialLabel && <Tag label={trialLabel} />}
        </View>
        <View style={styles.price}>
          <AppText variant="title" align="right">
            {offer.displayPrice}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right" style={styles.period}>
            {t(`store.period.${offer.period}`)}
          </AppText>
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.compact,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: ELEVATION.card,
  },
  selectedCard: { borderColor: palette.accent },
  emptyIndicator: {
    width: 24,
    height: 24,
    margin: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.controlBorder,
  },
  content: { flex: 1, flexWrap: 'wrap', rowGap: 0, columnGap: SPACING.compact },
  name: { alignItems: 'flex-start', maxWidth: '100%' },
  price: { flexGrow: 1, maxWidth: '100%' },
  period: { marginTop: -3 },
}));
