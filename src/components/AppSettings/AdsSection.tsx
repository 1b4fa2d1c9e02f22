import type { ReactNode } from 'react';
import type { AdFree } from '@/hooks/useAdFree';
import { useLoaded } from '@/hooks/useLoaded';
import { services } from '@/services';
import type { Product } from '@/services/billing';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Section } from '../Section';

const priceOf = async (id: Product['id']): Promise<string> =>
  (await services.billing.getProduct(id)).price;

/** Stands in the screen's footer, as the buttons can be at the very edge of the view. */
export const StoreProblem = ({
  message,
  retry,
}: NonNullable<AdFree['problem']>): ReactNode => (
  <Notice
    tone="warning"
    message={message}
    trailing={retry && <Button kind="quiet" label="Retry" onPress={retry} />}
  />
);

export const AdsSection = ({
  owned,
  busy,
  ask,
}: AdFree & { owned: boolean }): ReactNode => {
  const price = useLoaded(priceOf, 'ad_free' as const).value;
  return (
    <Section title="Ads">
      {owned ? (
        <Notice tone="good" message="Ads are removed. Thank you." />
      ) : (
        <Button
          label={price ? `Remove ads (${price})` : 'Remove ads'}
          disabled={busy}
          onPress={() => ask('purchase')}
        />
      )}
      <Button
        kind="quiet"
        label="Restore purchase"
        disabled={busy}
        onPress={() => ask('restore')}
      />
    </Section>
  );
};
