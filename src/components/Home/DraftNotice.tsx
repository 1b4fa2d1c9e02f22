import { router, useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { discardDraft, draftAtom } from '@/atoms/draft';
import { selectionWords } from '@/helpers/words';
import { Button } from '../Button';
import { Notice } from '../Notice';

const Waiting = (): ReactNode => {
  const items = useAtomValue(draftAtom)?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Notice
      tone="accent"
      message={`You have ${selectionWords(items)} selected.`}
    >
      <Button
        kind="quiet"
        label="Resume"
        onPress={() => router.navigate('/selection')}
      />
      <Button kind="quiet" label="Discard" onPress={discardDraft} />
    </Notice>
  );
};

/** Neither going back nor a restart loses a selection or a scanned page. */
export const DraftNotice = (): ReactNode => useIsFocused() && <Waiting />;
