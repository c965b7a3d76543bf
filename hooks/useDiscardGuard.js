import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts Back and the edge swipe while `hasUnsavedInput`, for DiscardSheet to ask. Call
 * `allowRemoval` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
