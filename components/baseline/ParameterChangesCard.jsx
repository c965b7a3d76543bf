import { getVariableValue, listAdjustableVariables } from '../../domain/protocols';
import { formatEdge, formatVariableValue } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';

function formatParameters(protocolState, units) {
  const variableEntries = listAdjustableVariables(protocolState.protocolId).map((variable) => [
    t(`variable.name.${variable}`),
    formatVariableValue(variable, getVariableValue(protocolState, variable), units),
  ]);
  return {
    ...Object.fromEntries(variableEntries),
    [t('baselineResult.edge')]: formatEdge(protocolState.edgeMm),
  };
}

/** The parameters of a protocol that a retest changes, before and after. */
export default function ParameterChangesCard({ protocolState, previousState, units }) {
  const previousValues = formatParameters(previousState, units);
  const changedEntries = Object.entries(formatParameters(protocolState, units)).filter(
    ([label, value]) => value !== previousValues[label],
  );

  return (
    <Card>
      {changedEntries.map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} previousValue={previousValues[label]} />
      ))}
      {changedEntries.length === 0 && <AppText color="textSecondary">{t('change.none')}</AppText>}
    </Card>
  );
}
