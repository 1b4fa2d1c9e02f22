import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { jobManager } from '@/atoms/jobs';

/** The system can empty the cache at any time, so a job's files are looked for whenever it comes into view. */
export const useFileCheck = (jobId: string): void =>
  useFocusEffect(
    useCallback(() => {
      // Saving looks again, and reports what went wrong.
      const check = (): void =>
        void jobManager.checkFiles(jobId).catch(() => undefined);
      check();
      const watch = AppState.addEventListener(
        'change',
        (state) => state === 'active' && check(),
      );
      return () => watch.remove();
    }, [jobId]),
  );
