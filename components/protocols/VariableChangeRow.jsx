import { formatVariableValue } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import ValueRow from '../ui/ValueRow';

/** A ValueRow for a `{ variable, from, to }` change, labelled by default with its variable. */
export default function VariableChangeRow({ change, units, label }) {
  const { variable, from, to } = change;
  return (
    <ValueRow
      label={label ?? t(`variable.name.${variable}`)}
      previousValue={formatVariableValue(variable, from, units)}
      value={formatVariableValue(variable, to, units)}
    />
  );
}
