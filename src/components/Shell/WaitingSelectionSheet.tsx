import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { draftAtom } from '@/atoms/draft';
import { waitingQuestionAtom } from '@/atoms/newSelection';
import { selectionWords } from '@/helpers/words';
import { Button } from '../Button';
import { Label } from '../Label';
import { Sheet } from '../Sheet';

export const WaitingSelectionSheet = (): ReactNode => {
  const question = useAtomValue(waitingQuestionAtom);
  const items = useAtomValue(draftAtom)?.items ?? [];
  if (!question) return null;
  const hasScans = items.some(({ kind }) => kind === 'scan');
  return (
    <Sheet title="A selection is waiting" onClose={() => question.answer(null)}>
      <Label>
        You have {selectionWords(items)} selected.{' '}
        {hasScans
          ? 'Starting anew deletes the scans.'
          : 'Starting anew leaves your originals as they are.'}
      </Label>
      <Button
        kind="primary"
        label="Add to it"
        onPress={() => question.answer('add')}
      />
      <Button
        kind={hasScans ? 'danger' : 'secondary'}
        label="Start anew"
        onPress={() => question.answer('replace')}
      />
    </Sheet>
  );
};
