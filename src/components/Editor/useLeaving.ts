import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { editDraftItem } from '@/atoms/draft';
import { sameEdit } from '@/engine/model/edit';
import { reasonOf } from '@/engine/failure';
import type { PictureEdit } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';

type Phase = 'editing' | 'saving' | 'leaving';

export interface Leaving {
  phase: Phase;
  unsaved: boolean;
  /** Why the last save failed. */
  refusal: string | null;
  save(): void;
  discard(): void;
}

export const useLeaving = (item: SourceImage, edit: PictureEdit): Leaving => {
  const [phase, setPhase] = useState<Phase>('editing');
  const [refusal, setRefusal] = useState<string | null>(null);
  const unsaved = !sameEdit(item.edit, edit);

  // After the render that lifts the guard on going back.
  useEffect(() => {
    if (phase === 'leaving') router.back();
  }, [phase]);

  const leave = () => setPhase('leaving');
  const save = () => {
    if (!unsaved) return leave();
    setPhase('saving');
    setRefusal(null);
    editDraftItem(item.id, edit).then(leave, (error: unknown) => {
      setRefusal(reasonOf(error));
      setPhase('editing');
    });
  };
  return { phase, unsaved, refusal, save, discard: leave };
};
