import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { anyRunningAtom } from '@/atoms/jobs';

export const StayAwake = (): null => {
  const running = useAtomValue(anyRunningAtom);
  useEffect(() => {
    if (!running) return;
    // A browser in the background refuses, and the job goes on regardless.
    const awake = activateKeepAwakeAsync('job').then(
      () => true,
      () => false,
    );
    return () =>
      void awake.then((held) => (held ? deactivateKeepAwake('job') : null));
  }, [running]);
  return null;
};
