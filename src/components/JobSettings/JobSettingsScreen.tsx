import { Stack } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { draftAtom } from '@/atoms/draft';
import { store } from '@/atoms/store';
import { actionWords } from '@/helpers/actions';
import { GoHome } from '../Shell/GoHome';
import { SettingsForm } from './SettingsForm';

export const JobSettingsScreen = (): ReactNode => {
  // Held, as the selection is used up while this screen is still sliding away.
  const [draft] = useState(() => store.get(draftAtom));
  if (!draft) return <GoHome />;
  return (
    <>
      <Stack.Screen options={{ title: actionWords[draft.action].title }} />
      <SettingsForm draft={draft} />
    </>
  );
};
