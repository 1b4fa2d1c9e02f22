import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { extractText, textErrorsAtom } from '@/atoms/text';
import { isReadable, textOf } from '@/engine/model/lookups';
import { useJob } from '@/hooks/useJob';
import { useTask } from '@/hooks/useTask';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { GoHome } from '../Shell/GoHome';
import { TextResult } from './TextResult';

/** "Extract text" on a finished job. Pages appear as they are read; leaving stops it. */
export const TextScreen = (): ReactNode => {
  const { job: id } = useLocalSearchParams<{ job: string }>();
  const record = useJob(id);
  const errors = useAtomValue(textErrorsAtom);
  const reading = useTask(id, 'text');
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => jobManager.stop(id, 'text')),
    [navigation, id],
  );

  if (!record) return <GoHome />;
  const { items } = record;
  const unread = items
    .filter(isReadable)
    .filter((item) => !textOf(record, item));
  const waiting = unread.filter((item) => !errors[item.id]).length;
  return (
    <TextResult
      record={record}
      reading={reading}
      errorOf={(item) => (item.facts ? (errors[item.id] ?? null) : item.error)}
    >
      {reading && (
        <ProgressBar label="Reading" fraction={1 - waiting / items.length} />
      )}
      {!reading && unread.some(({ gone }) => !gone) && (
        <Button
          icon="text-outline"
          label="Read the rest"
          onPress={() => extractText(id)}
        />
      )}
    </TextResult>
  );
};
