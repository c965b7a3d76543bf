import { ErrorCode } from 'expo-iap';
import { StoreError } from '../../domain/subscription';

const STORE_CODE_BY_PURCHASE_ERROR = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.NotPrepared]: 'unreachable',
  [ErrorCode.QueryProduct]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
};

/** Converts a rejection of `requestPurchase`. Any other code, such as a declined card, is a refusal. */
export function convertPurchaseError(error) {
  return new StoreError(STORE_CODE_BY_PURCHASE_ERROR[error.code] ?? 'refused', { cause: error });
}

/** Converts a rejection of a query. The native modules replace the store's code in most of these. */
export function convertQueryError(error) {
  return error instanceof StoreError ? error : new StoreError('unreachable', { cause: error });
}
