import { useEffect, useState } from 'react';
import { fetchOffers, getStoreErrorCode } from '../services/entitlement';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useServiceContext } from './useServiceContext';

const LOADING_STATE = { offers: [], offersStatus: 'loading' };

/** Loads the store's offers. `offersStatus` is 'loading', 'loaded' or a StoreError code. */
export function useOffers() {
  const context = useServiceContext();
  const [{ offers, offersStatus }, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (offersStatus !== 'loading') return;
    fetchOffers(context).then(
      (loadedOffers) => setState({ offers: loadedOffers, offersStatus: 'loaded' }),
      (error) => setState({ offers: [], offersStatus: getStoreErrorCode(error) }),
    );
  }, [context, offersStatus]);

  function retryOffers() {
    if (offersStatus !== 'loaded') setState(LOADING_STATE);
  }

  // The customer may have left the app to connect or to sign in to the store.
  useLifecycleEvent('foreground', retryOffers);

  return { offers, offersStatus, retryOffers };
}
