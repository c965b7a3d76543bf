import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { calculateAddedLoad } from '../../domain/loads';
import { formatProtocolName } from '../../utils/formatTraining';
import { formatAddedLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import { useIsNarrowScreen } from '../../utils/theme';
import SetupLink from '../protocols/SetupLink';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import ResultFigure from './ResultFigure';

function formatHeadline(differences) {
  if (differences.length === 0) return t('sessionResult.headline.none');
  if (differences.length > 1) return t('sessionResult.headline.several');
  const [{ variable, from, to }] = differences;
  return t(`sessionResult.headline.${to > from ? 'increased' : 'decreased'}.${variable}`);
}

/** The `differences` between a session and the next one, which `protocolState` describes. */
export default function ResultBand({ protocolState, differences, profile, onOpenSetupGuide }) {
  const isNarrowScreen = useIsNarrowScreen();
  const { protocolId, loadKg } = protocolState;
  const { bodyWeightKg, units } = profile;
  const { bandColor, drawing } = PROTOCOL_THEMES[protocolId];
  const figures =
    differences.length > 0 ? differences : [{ variable: 'load', from: loadKg, to: loadKg }];
  const addedLoad = formatAddedLoad(calculateAddedLoad(loadKg, bodyWeightKg), units);

  return (
    <Band
      aria-live="polite"
      color={bandColor}
      overline={formatProtocolName(protocolId)}
      title={formatHeadline(differences)}
      titleVariant={isNarrowScreen ? 'title' : 'display'}
      drawing={figures.every(({ from, to }) => to > from) ? 'chart' : drawing}
    >
      {/* The load is listed first and shown last, next to the sentences about it. */}
      {figures.toReversed().map((change) => (
        <ResultFigure key={change.variable} change={change} units={units} />
      ))}
      {figures[0].variable === 'load' && (
        <AppText color="onBand">{t('sessionResult.addedLoad', { load: addedLoad })}</AppText>
      )}
      <SetupLink loadKg={loadKg} profile={profile} onPress={onOpenSetupGuide} />
    </Band>
  );
}
