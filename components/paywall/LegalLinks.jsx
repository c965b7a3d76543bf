import { t } from '../../utils/i18n';
import Button from '../ui/Button';

const DOCUMENT_IDS = ['terms', 'privacy'];

/** The Terms and Privacy buttons, for a row of the parent's. `linkStyle` applies to each. */
export default function LegalLinks({ linkStyle, onNavigate }) {
  return DOCUMENT_IDS.map((documentId) => (
    <Button
      key={documentId}
      label={t(`legal.${documentId}.name`)}
      variant="text"
      onPress={() => onNavigate('Legal', { documentId })}
      style={linkStyle}
    />
  ));
}
