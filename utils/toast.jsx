import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = { success: 2500, danger: 6000 };

const ShowToastContext = createContext(null);
const ToastStateContext = createContext(null);

/** Holds the current toast. ToastOutlet draws it. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [modalCount, setModalCount] = useState(0);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const toastState = useMemo(() => ({ toast, modalCount, setModalCount }), [toast, modalCount]);
  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={toastState}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

/** Returns `showToast({ message, tone })`, where `tone` is 'success' or 'danger'. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

export function useToastState() {
  return useContext(ToastStateContext);
}
