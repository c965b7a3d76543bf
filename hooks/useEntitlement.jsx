import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { isCacheActive } from '../domain/subscription';
import { useServiceContext } from './useServiceContext';

const EntitlementContext = createContext(null);
const DeferralContext = createContext(null);

export function EntitlementProvider({ initialCache, children }) {
  const { clock } = useServiceContext();
  const [isActive] = useState(() => isCacheActive(initialCache, clock.getTimestampMs()));
  const [deferralCount, setDeferralCount] = useState(0);
  const hasAccess = isActive || deferralCount > 0;
  const entitlement = useMemo(() => ({ hasAccess, resetEntitlement() {} }), [hasAccess]);
  return (
    <DeferralContext value={setDeferralCount}>
      <EntitlementContext value={entitlement}>{children}</EntitlementContext>
    </DeferralContext>
  );
}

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
