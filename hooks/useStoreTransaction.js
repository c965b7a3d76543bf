import { useState } from 'react';
import { getStoreErrorCode } from '../services/entitlement';
import { useEntitlement } from './useEntitlement';
import { useExclusiveTask } from './useExclusiveTask';
import { useServiceContext } from './useServiceContext';

/**
 * Runs one store transaction at a time. `pendingType` is 'purchase', 'restore' or null. `failure` is
 * `{ type, code }` when the last one gave no access; `code` is 'inactive' or a StoreError code.
 */
export function useStoreTransaction() {
  const { entitlements } = useServiceContext();
  const { applyEntitlement } = useEntitlement();
  const { runTask } = useExclusiveTask();
  const [pendingType, setPendingType] = useState(null);
  const [failure, setFailure] = useState(null);

  async function runTransaction(type, requestEntitlement) {
    setPendingType(type);
    setFailure(null);
    try {
      const entitlement = await requestEntitlement();
      applyEntitlement(entitlement);
      if (!entitlement.active) setFailure({ type, code: 'inactive' });
    } catch (error) {
      setFailure({ type, code: getStoreErrorCode(error) });
    }
    setPendingType(null);
  }

  return {
    pendingType,
    failure,
    purchaseProduct: (productId) =>
      runTask(() => runTransaction('purchase', () => entitlements.purchase(productId))),
    restorePurchases: () => runTask(() => runTransaction('restore', () => entitlements.restore())),
  };
}
