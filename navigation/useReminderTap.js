import { useCallback, useEffect, useRef } from 'react';
import { useServiceContext } from '../hooks/useServiceContext';

/** A tap is dropped while one of these routes is anywhere in the stack. */
const BLOCKING_ROUTE_NAMES = [
  'Onboarding',
  'BaselineTest',
  'WarmUp',
  'SessionTimer',
  'RpeEntry',
  'CheckIn',
];

/**
 * Opens the check-in after a tap on the daily reminder. A tap stays pending until the navigator is
 * ready and past the Paywall, so call the returned function on each navigation state change.
 */
export function useReminderTap(navigationRef) {
  const { reminders } = useServiceContext();
  const hasPendingTapRef = useRef(false);

  const handlePendingTap = useCallback(() => {
    if (!hasPendingTapRef.current || !navigationRef.isReady()) return;
    const routeNames = navigationRef.getRootState().routes.map((route) => route.name);
    if (routeNames.includes('Paywall')) return;
    hasPendingTapRef.current = false;
    if (routeNames.some((routeName) => BLOCKING_ROUTE_NAMES.includes(routeName))) return;
    navigationRef.navigate('CheckIn');
  }, [navigationRef]);

  useEffect(
    () =>
      reminders.subscribeToOpen(() => {
        hasPendingTapRef.current = true;
        handlePendingTap();
      }),
    [reminders, handlePendingTap],
  );

  return handlePendingTap;
}
