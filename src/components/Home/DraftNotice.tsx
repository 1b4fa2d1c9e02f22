import { router, useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { discardDraft, draftAtom } from '@/atoms/draft';
import { countOf, selectionWords } from '@/helpers/words';
import { Button } from '../Button';
import { Notice } from '../Notice';

export const unreadWords = (unread: number): string =>
  `Reading was interrupted, so pick ${countOf(unread, 'photo')} again.`;

const Waiting = (): ReactNode => {
  const { items = [], unread = 0 } = useAtomValue(draftAtom) ?? {};
  const sentences = [
    items.length > 0 && `You have ${selectionWords(items)} selected.`,
    unread > 0 && unreadWords(unread),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Notice
      tone={unread > 0 ? 'warning' : 'accent'}
      message={sentences.join(' ')}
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
