import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import type { UseBackGuard } from './useBackGuard';

/** The router does not ask before the browser's own Back, so that is stopped here. */
export const useBackGuard: UseBackGuard = (active, onBack) => {
  usePreventRemove(active, onBack);
  const wentBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    const { signal } = listening;
    const stop = (event: NavigateEvent) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      wentBack();
    };
    if ('navigation' in globalThis)
      navigation.addEventListener('navigate', stop, { signal });
    addEventListener('beforeunload', (event) => event.preventDefault(), {
      signal,
    });
    return () => listening.abort();
  }, [active]);
};
