import { faWeightHanging } from '@fortawesome/free-solid-svg-icons/faWeightHanging';
import { formatSetup } from '../../utils/formatWeight';
import Notice from '../ui/Notice';

/** What to load for the next hang, from a `calculateSetup` result. It opens the set-up guide. */
export default function SetupNotice({ setup, units, message, onOpenSetupGuide }) {
  return (
    <Notice
      icon={faWeightHanging}
      title={formatSetup(setup, units)}
      message={message}
      onPress={() => onOpenSetupGuide(setup.totalKg)}
    />
  );
}
