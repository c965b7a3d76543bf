import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import { createThemedStyles, useIsNarrowScreen } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

/** The reference of a study. It is a link when the study has a DOI. */
export default function Citation({ study, onOpenDoi }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { id, doi } = study;
  const authors = t(`study.${id}.authors`);
  const source = t(`study.${id}.source`);

  const content = (
    <Row style={[styles.citation, doi !== null && styles.link]}>
      {!isNarrowScreen && (
        <Icon icon={faBookOpen} size={20} color={doi === null ? 'textSecondary' : 'accent'} />
      )}
      <View style={styles.text}>
        <AppText variant="captionBold">{authors}</AppText>
        <AppText variant="caption">{source}</AppText>
        {doi !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('why.doi', { doi })}
          </AppText>
        )}
      </View>
      {doi !== null && <Icon icon={faArrowUpRightFromSquare} size={16} color="accent" />}
    </Row>
  );

  if (doi === null) return content;
  return (
    <Touchable
      role="link"
      label={`${authors}, ${source}`}
      accessibilityHint={t('why.openStudy')}
      onPress={() => onOpenDoi(doi)}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  citation: {
    gap: 10,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: palette.background,
  },
  link: { backgroundColor: palette.accentMuted },
  text: { flex: 1 },
}));
