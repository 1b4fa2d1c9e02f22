import type { ReactElement } from 'react';

/** Progress is not a placement, so no ad can be shown there. */
export type AdPlacement = 'home';

export interface AdBanner {
  height: number;
  view: ReactElement | null;
}

export interface AdProvider {
  isReady(): boolean;
  /** Rejects where there is no ad to show. */
  showBanner(placement: AdPlacement): Promise<AdBanner>;
  /** Returns a function that unsubscribes. */
  onError(listener: (error: Error) => void): () => void;
}

/** Stands in while no ad network is connected. */
export const noAds: AdProvider = {
  isReady: () => false,
  showBanner: () => Promise.reject(new Error('No ad network is connected.')),
  onError: () => () => undefined,
};
