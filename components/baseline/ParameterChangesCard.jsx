import { getVariableValue, listAdjustableVariables } from '../../domain/protocols';
import { formatEdge, formatVariableValue } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import ComparisonRows from './ComparisonRows';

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

/** A protocol's parameters before and after a retest. */
export default function ParameterChangesCard({ protocolState, previousState, units }) {
  return (
    <Card>
      <ComparisonRows
        values={formatParameters(protocolState, units)}
        previousValues={formatParameters(previousState, units)}
      />
    </Card>
  );
}
