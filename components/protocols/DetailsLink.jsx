import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** The last row of a ProtocolBand, which opens the protocol's page. */
export default function DetailsLink({ protocolId, onPress }) {
  const styles = useStyles();
  const label = t('protocolList.detailsOf', { name: formatProtocolName(protocolId) });
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <AppText variant="bodyBold" color="onBand" style={styles.label}>
        {t('protocolList.details')}
      </AppText>
      <Icon icon={faChevronRight} size={15} color="onBand" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET_SIZE.minimum,
    marginTop: 4,
    marginBottom: -SPACING.page,
    paddingVertical: SPACING.compact,
    borderTopWidth: 1,
    borderTopColor: palette.onBandTrack,
  },
  label: { flex: 1 },
}));
