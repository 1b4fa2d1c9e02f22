import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { services } from '@/services';
import type { AdBanner, AdPlacement } from '@/services/ads';

const slowMs = 3000;

/** Null while there is no ad, and for good once one is slow or fails. */
export const useAdBanner = (placement: AdPlacement): AdBanner | null => {
  const [banner, setBanner] = useState<AdBanner | null>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const { ads } = services;
    const fail = (): void => setFailed(true);
    if (ads.isReady()) {
      pTimeout(ads.showBanner(placement), { milliseconds: slowMs }).then(
        setBanner,
        fail,
      );
    }
    return ads.onError(fail);
  }, [placement]);
  return failed ? null : banner;
};
