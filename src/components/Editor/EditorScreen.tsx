import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { draftJobAtom } from '@/atoms/draft';
import { isReadable } from '@/engine/model/lookups';
import { settingsOf } from '@/engine/model/sourceItem';
import { GoHome } from '../Shell/GoHome';
import { Editor } from './Editor';

export const EditorScreen = (): ReactNode => {
  const params = useLocalSearchParams<{ item: string }>();
  const job = useAtomValue(draftJobAtom);
  const item = job?.items
    .filter(isReadable)
    .find(({ id }) => id === params.item);
  if (!job || !item) return <GoHome />;
  return (
    <Editor
      key={item.id}
      item={item}
      settings={settingsOf(job.settings, item)}
    />
  );
};
