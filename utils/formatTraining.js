import { formatDuration } from './formatTime';
import { formatWeight } from './formatWeight';
import { t } from './i18n';

export function formatProtocolName(protocolId) {
  return t(`protocol.name.${protocolId}`);
}

/** "3 × 6", or "5 × 10 s" for sets of one hang. */
export function formatSets({ sets, reps, hangSec }) {
  return t('protocol.sets', { sets, content: reps === 1 ? formatDuration(hangSec) : reps });
}

/** "7 s on, 3 s off", or "3 min rest" for sets of one hang. */
export function formatRhythm({ reps, hangSec, restSec, setRestSec }) {
  if (reps === 1) return t('protocol.setRest', { duration: formatDuration(setRestSec) });
  return t('protocol.rhythm', { hangSec, restSec });
}

/** "20 mm" */
export function formatEdge(edgeMm) {
  return t('protocol.edge', { edgeMm });
}

/** Returns the edge, sets, rhythm and target RPE as short labels. */
export function formatParameterLabels(protocolState) {
  return [
    formatEdge(protocolState.edgeMm),
    formatSets(protocolState),
    formatRhythm(protocolState),
    t('protocol.rpe', { rpe: protocolState.targetRpe }),
  ];
}

/** "52.5 kg", "7 reps", "4 sets" or "12 s" */
export function formatVariableValue(variable, value, units) {
  if (variable === 'load') return formatWeight(value, units);
  return t(`variable.value.${variable}`, { value });
}

/** Summarizes a ProgressionChange in the past tense: "Load went up", "No change". */
export function formatChangeSummary({ variable, from, to }) {
  if (from === to) return t('change.none');
  return to > from ? t(`change.increased.${variable}`) : t(`change.decreased.${variable}`);
}

/** "Soreness 1 · Sleep 4 · Energy 4" */
export function formatCheckInRatings({ soreness, sleep, energy }) {
  return t('checkInRatings', { soreness, sleep, energy });
}

/** "Left ring finger, A2" */
export function formatTweakName({ hand, finger, location }) {
  const fingerName = t(`finger.ofHand.${hand}`, { finger: t(`finger.name.${finger}`) });
  return location === 'other' ? fingerName : t('finger.withLocation', { fingerName, location });
}
