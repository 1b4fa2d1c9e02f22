import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { draftAtom, draftSettingsAtom } from '@/atoms/draft';
import { isReadable } from '@/engine/model/lookups';
import { GoHome } from '../Shell/GoHome';
import { Editor } from './Editor';

export const EditorScreen = (): ReactNode => {
  const params = useLocalSearchParams<{ item: string }>();
  const settings = useAtomValue(draftSettingsAtom);
  const item = useAtomValue(draftAtom)
    ?.items.filter(isReadable)
    .find(({ id }) => id === params.item);
  if (!item || !settings) return <GoHome />;
  return <Editor key={item.id} item={item} settings={settings} />;
};
