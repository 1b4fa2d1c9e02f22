import pTimeout from 'p-timeout';
import { useState } from 'react';
import { changePrefs } from '@/atoms/prefs';
import { services } from '@/services';

const slowMs = 10_000;

type Request = 'purchase' | 'restore';

export interface AdFree {
  busy: boolean;
  problem: { message: string; retry?: () => void } | null;
  ask: (request: Request) => void;
}

const refusals = {
  purchase: 'The store did not confirm the purchase.',
  restore: 'The store has no purchase to restore.',
};

export const useAdFree = (): AdFree => {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<AdFree['problem']>(null);

  const ask = (request: Request): void => {
    setBusy(true);
    setProblem(null);
    // An answer that comes after we stop waiting still counts.
    const answered = services.billing[request]().then((owned) => {
      if (owned) changePrefs({ adFree: true });
      setProblem(owned ? null : { message: refusals[request] });
    });
    void pTimeout(answered, { milliseconds: slowMs })
      .catch(() =>
        setProblem({
          message: 'The store is unavailable. Try again later.',
          retry: () => ask(request),
        }),
      )
      .finally(() => setBusy(false));
  };

  return { busy, problem, ask };
};
