import { TWEAK_REDUCTION_PERCENT } from '../../domain/progression';
import { formatProtocolName } from '../../utils/formatTraining';
import { formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';

/** The loads before and after the cut that a tweak caused. */
export default function LoadCutCard({ changes, units }) {
  return (
    <Card
      title={t('tweak.detail.loadCutTitle', { percent: TWEAK_REDUCTION_PERCENT })}
      subtitle={t('tweak.detail.loadCutSubtitle')}
    >
      {changes.map(({ id, protocolId, from, to }) => (
        <ValueRow
          key={id}
          label={formatProtocolName(protocolId)}
          previousValue={formatWeight(from, units)}
          value={formatWeight(to, units)}
        />
      ))}
    </Card>
  );
}
