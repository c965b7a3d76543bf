import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { calculateTotalLoad } from '../../domain/loads';
import { createProtocolStates } from '../../domain/protocols';
import { formatEdge, formatProtocolName } from '../../utils/formatTraining';
import { formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';
import SessionDiagram from './SessionDiagram';

/** What a protocol trains, then the climber's loads against their `baseline` above the children. */
export default function ProtocolOverview({ baseline, protocolState, units, children }) {
  const { protocolId, loadKg } = protocolState;
  const { bandColor, drawing } = PROTOCOL_THEMES[protocolId];
  const baselineTotalKg = calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg);
  const initialLoadKg = createProtocolStates(baseline)[protocolId].loadKg;
  const calculatePercent = (totalKg) => Math.round((totalKg / baselineTotalKg) * 100);

  return (
    <>
      <Band
        color={bandColor}
        overline={t('why.protocolOverline')}
        title={formatProtocolName(protocolId)}
        titleVariant="title"
        drawing={drawing}
      >
        <AppText color="onBand">{t(`why.${protocolId}.tagline`)}</AppText>
        <SessionDiagram protocolState={protocolState} />
      </Band>
      <Card title={t('why.purposeTitle')}>
        <AppText color="textSecondary">{t(`why.${protocolId}.purpose`)}</AppText>
      </Card>
      <Card title={t('why.numbersTitle')} subtitle={t('why.numbers.subtitle')}>
        <ValueRow
          label={t('why.numbers.baseline', { edge: formatEdge(baseline.edgeMm) })}
          value={formatWeight(baselineTotalKg, units)}
        />
        <ValueRow
          label={t('why.numbers.initialLoad', { percent: calculatePercent(initialLoadKg) })}
          value={formatWeight(initialLoadKg, units)}
        />
        {loadKg !== initialLoadKg && (
          <ValueRow
            label={t('why.numbers.currentLoad', { percent: calculatePercent(loadKg) })}
            value={formatWeight(loadKg, units)}
          />
        )}
        {children}
      </Card>
    </>
  );
}
