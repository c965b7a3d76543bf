import { formatVariableValue } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import ValueRow from '../ui/ValueRow';

/** A progression `change` before and after. `label` defaults to the name of its variable. */
export default function ChangeRow({
  change,
  units,
  label = t(`variable.name.${change.variable}`),
}) {
  return (
    <ValueRow
      label={label}
      previousValue={formatVariableValue(change.variable, change.from, units)}
      value={formatVariableValue(change.variable, change.to, units)}
    />
  );
}
