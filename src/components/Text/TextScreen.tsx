import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { device } from '@/device';
import { isReadable, textOf } from '@/engine/model/lookups';
import { readMissingTexts } from '@/engine/processing/readText';
import { attempt } from '@/helpers/toasts';
import { useJob } from '@/hooks/useJob';
import { ProgressBar } from '../ProgressBar';
import { GoHome } from '../Shell/GoHome';
import { TextResult } from './TextResult';

/** "Extract text" on a finished job. Pages appear as they are read. */
export const TextScreen = (): ReactNode => {
  const record = useJob(useLocalSearchParams<{ job: string }>().job);
  const id = record?.job.id;
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});

  useEffect(() => {
    if (!id) return;
    const controller = new AbortController();
    attempt(
      readMissingTexts(
        {
          device,
          storedJob: jobManager.storedJob(id),
          signal: controller.signal,
        },
        (item, reason) => setErrors((all) => ({ ...all, [item.id]: reason })),
      ),
    );
    return () => controller.abort();
  }, [id]);

  if (!record) return <GoHome />;
  const { items } = record;
  const waiting = items
    .filter(isReadable)
    .filter((item) => !textOf(record, item) && !errors[item.id]).length;
  return (
    <TextResult
      record={record}
      reading={waiting > 0}
      errorOf={(item) => (item.facts ? (errors[item.id] ?? null) : item.error)}
    >
      {waiting > 0 && (
        <ProgressBar label="Reading" fraction={1 - waiting / items.length} />
      )}
    </TextResult>
  );
};
