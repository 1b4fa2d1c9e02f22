import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { draftAtom } from '@/atoms/draft';
import { actionWords } from '@/helpers/actions';
import { GoHome } from '../Shell/GoHome';
import { SettingsForm } from './SettingsForm';

export const JobSettingsScreen = (): ReactNode => {
  const open = useAtomValue(draftAtom);
  // Held, as the selection is used up while this screen is still sliding away.
  const [draft, setDraft] = useState(open);
  if (open && open !== draft) setDraft(open);
  if (!draft) return <GoHome />;
  return (
    <>
      <Stack.Screen options={{ title: actionWords[draft.action].title }} />
      <SettingsForm key={draft.id} draft={draft} />
    </>
  );
};
