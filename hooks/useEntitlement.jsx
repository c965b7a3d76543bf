import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { isCacheActive } from '../domain/subscription';
import { cacheEntitlement, fetchEntitlement } from '../services/entitlement';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useServiceContext } from './useServiceContext';

const EntitlementContext = createContext(null);
const DeferralContext = createContext(null);

function createStateFromCache(cache, checkStatus, timestampMs) {
  return { entitlement: cache, isActive: isCacheActive(cache, timestampMs), checkStatus };
}

/** Starts from the entitlement cache, and checks with the store at launch and on foreground. */
export function EntitlementProvider({ initialCache, children }) {
  const context = useServiceContext();
  const [state, setState] = useState(() =>
    createStateFromCache(initialCache, 'checking', context.clock.getTimestampMs()),
  );
  const [deferralCount, setDeferralCount] = useState(0);
  // Only this check may settle. A later check, purchase or restore supersedes it.
  const pendingCheckRef = useRef(null);

  const applyEntitlement = useCallback(
    (entitlement) => {
      pendingCheckRef.current = null;
      setState({ entitlement, isActive: entitlement.active, checkStatus: 'verified' });
      cacheEntitlement(context, entitlement).catch((error) => {
        console.warn('cacheEntitlement failed; the store result applies until exit', error);
      });
    },
    [context],
  );

  const checkEntitlement = useCallback(() => {
    const check = fetchEntitlement(context);
    pendingCheckRef.current = check;
    check.then(
      (entitlement) => {
        if (pendingCheckRef.current === check) applyEntitlement(entitlement);
      },
      () => {
        if (pendingCheckRef.current !== check) return;
        const timestampMs = context.clock.getTimestampMs();
        setState(({ entitlement }) => createStateFromCache(entitlement, 'failed', timestampMs));
      },
    );
  }, [context, applyEntitlement]);

  useEffect(() => checkEntitlement(), [checkEntitlement]);
  useLifecycleEvent('foreground', checkEntitlement);

  const hasAccess = state.isActive || deferralCount > 0;
  const value = useMemo(
    () => ({
      hasAccess,
      entitlement: state.entitlement,
      checkStatus: state.checkStatus,
      applyEntitlement,
      retryCheck() {
        setState((previousState) => ({ ...previousState, checkStatus: 'checking' }));
        checkEntitlement();
      },
      resetEntitlement() {
        setState({ entitlement: null, isActive: false, checkStatus: 'checking' });
        checkEntitlement();
      },
    }),
    [hasAccess, state, applyEntitlement, checkEntitlement],
  );

  return (
    <DeferralContext value={setDeferralCount}>
      <EntitlementContext value={value}>{children}</EntitlementContext>
    </DeferralContext>
  );
}

/**
 * `entitlement` is the last store result, or null, and `checkStatus` is 'checking', 'verified' or
 * 'failed'. `applyEntitlement` takes the result of a purchase or restore. Call `resetEntitlement`
 * after the cache is deleted.
 */
export function useEntitlement() {
  return useContext(EntitlementContext);
}

/** Keeps an expiry from replacing the calling screen with the Paywall while `isEnabled`. */
export function useExpiryDeferral(isEnabled = true) {
  const setDeferralCount = useContext(DeferralContext);
  useEffect(() => {
    if (!isEnabled) return undefined;
    setDeferralCount((count) => count + 1);
    return () => setDeferralCount((count) => count - 1);
  }, [isEnabled, setDeferralCount]);
}
