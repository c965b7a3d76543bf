import { formatDuration } from '../../utils/formatTime';
import { formatEdge } from '../../utils/formatTraining';
import { formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import ValueRow from '../ui/ValueRow';

/** A ValueRow for each parameter of a protocol, except the variables in `omittedVariables`. */
export default function ParameterRows({ protocolState, profile, omittedVariables }) {
  const { loadKg, sets, reps, hangSec, restSec, setRestSec, edgeMm } = protocolState;
  const hasRepeats = reps > 1;

  function renderVariable(variable, value) {
    if (omittedVariables.includes(variable)) return null;
    return <ValueRow label={t(`variable.name.${variable}`)} value={value} />;
  }

  return (
    <>
      {renderVariable('load', formatLoad(loadKg, profile))}
      {renderVariable('sets', sets)}
      {hasRepeats && renderVariable('reps', reps)}
      {renderVariable('hangSec', formatDuration(hangSec))}
      {hasRepeats && <ValueRow label={t('parameter.rest')} value={formatDuration(restSec)} />}
      <ValueRow label={t('parameter.setRest')} value={formatDuration(setRestSec)} />
      <ValueRow label={t('parameter.edge')} value={formatEdge(edgeMm)} />
    </>
  );
}
