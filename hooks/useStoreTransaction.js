import { useRef, useState } from 'react';
import { getStoreErrorCode } from '../services/entitlement';
import { useEntitlement } from './useEntitlement';
import { useServiceContext } from './useServiceContext';

/**
 * Runs one store transaction at a time. `pendingType` is 'purchase', 'restore' or null. `failure` is
 * `{ type, code }` when the last one gave no access; `code` is 'inactive' or a StoreError code.
 */
export function useStoreTransaction() {
  const { entitlements } = useServiceContext();
  const { applyEntitlement } = useEntitlement();
  const [pendingType, setPendingType] = useState(null);
  const [failure, setFailure] = useState(null);
  // A second tap can arrive before `pendingType` has rendered.
  const isLockedRef = useRef(false);

  async function runTransaction(type, requestEntitlement) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setPendingType(type);
    setFailure(null);
    try {
      const entitlement = await requestEntitlement();
      applyEntitlement(entitlement);
      if (!entitlement.active) setFailure({ type, code: 'inactive' });
    } catch (error) {
      setFailure({ type, code: getStoreErrorCode(error) });
    }
    isLockedRef.current = false;
    setPendingType(null);
  }

  return {
    pendingType,
    failure,
    purchaseProduct: (productId) =>
      runTransaction('purchase', () => entitlements.purchase(productId)),
    restorePurchases: () => runTransaction('restore', () => entitlements.restore()),
  };
}
