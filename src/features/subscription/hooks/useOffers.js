import { useEffect, useState } from 'react';
import { useServices } from '#shared/services';

const LOADING = { status: 'loading', offers: [] };

/** The store's `offers`, with a `status` of "loading", "loaded" or "failed". */
export function useOffers() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING);

  useEffect(() => {
    if (state !== LOADING) return;
    billing.getOffers().then(
      (offers) => setState({ status: 'loaded', offers }),
      () => setState({ status: 'failed', offers: [] }),
    );
  }, [billing, state]);

  return { ...state, reloadOffers: () => setState(LOADING) };
}
