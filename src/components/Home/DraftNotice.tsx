import { router, useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { discardDraft, draftAtom } from '@/atoms/draft';
import { attempt } from '@/helpers/toasts';
import { countOf } from '@/helpers/words';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Going back to Home loses no selection and no scanned page. */
export const DraftNotice = (): ReactNode => {
  const count = useAtomValue(draftAtom)?.items.length ?? 0;
  const focused = useIsFocused();
  if (count === 0 || !focused) return null;
  return (
    <Notice
      tone="accent"
      message={`You have ${countOf(count, 'picture')} selected.`}
    >
      <Button
        kind="quiet"
        label="Resume"
        onPress={() => router.navigate('/selection')}
      />
      <Button
        kind="quiet"
        label="Discard"
        onPress={() => attempt(discardDraft())}
      />
    </Notice>
  );
};
