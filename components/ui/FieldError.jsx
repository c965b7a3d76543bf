import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

/** The message beside an invalid field. It renders nothing for a null `message`. */
export default function FieldError({ message, align }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="captionBold" color="danger" align={align}>
      {message}
    </AppText>
  );
}
