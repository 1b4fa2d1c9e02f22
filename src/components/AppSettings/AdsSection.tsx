import type { ReactNode } from 'react';
import { useAdFree } from '@/hooks/useAdFree';
import { useLoaded } from '@/hooks/useLoaded';
import { services } from '@/services';
import type { Product } from '@/services/billing';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Section } from '../Section';

const priceOf = async (id: Product['id']): Promise<string> =>
  (await services.billing.getProduct(id)).price;

export const AdsSection = ({ owned }: { owned: boolean }): ReactNode => {
  const { busy, problem, ask } = useAdFree();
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
      {problem && (
        <Notice tone="warning" message={problem.message}>
          {problem.retry && (
            <Button kind="quiet" label="Retry" onPress={problem.retry} />
          )}
        </Notice>
      )}
    </Section>
  );
};
