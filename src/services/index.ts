import { isDevVariant } from '@/constants';
import { noAds } from './ads';
import type { AdProvider } from './ads';
import { noStore } from './billing';
import type { BillingProvider } from './billing';
import { LocalAds } from './localAds';
import { LocalBilling } from './localBilling';

export const services: { ads: AdProvider; billing: BillingProvider } =
  isDevVariant
    ? { ads: new LocalAds(), billing: new LocalBilling() }
    : { ads: noAds, billing: noStore };
