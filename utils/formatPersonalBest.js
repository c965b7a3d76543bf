import { formatPercent } from './formatRecordSummary';
import { formatClock } from './formatTime';
import { formatEdge, formatProtocolName } from './formatTraining';
import { formatWeight } from './formatWeight';
import { t } from './i18n';

function formatPersonalBestName({ kind, protocolId, edgeMm }) {
  const protocol = protocolId && formatProtocolName(protocolId);
  return t(`personalBest.name.${kind}`, { protocol, edge: formatEdge(edgeMm) });
}

/** "69.0 kg", "2:27" or "124.3%" */
export function formatPersonalBestValue({ kind, value }, units) {
  if (kind === 'load') return formatWeight(value, units);
  if (kind === 'volume') return formatClock(value);
  return formatPercent(value);
}

/** "Heaviest Max Strength on 20 mm: 69.0 kg" or "Most time on the edge: 2:27" */
export function formatPersonalBest(best, units) {
  return t('personalBest.nameAndValue', {
    name: formatPersonalBestName(best),
    value: formatPersonalBestValue(best, units),
  });
}
