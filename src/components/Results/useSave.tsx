import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { isSavedIn } from '@/engine/jobs/saving';
import type { SavePlace } from '@/engine/jobs/saving';
import { outputsOf } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { attempt, doneToast, toast } from '@/helpers/toasts';
import { countOf } from '@/helpers/words';
import { ConfirmSheet } from '../ConfirmSheet';

const saveTo = async (jobId: string, place: SavePlace): Promise<void> => {
  const sayDone = doneToast();
  const { saved = 0, shared = 0 } = (await jobManager.save(jobId, place)) ?? {};
  if (shared > 0 && place === 'gallery') {
    toast(
      'warning',
      `The gallery did not take ${countOf(shared, 'file')}, so Share opened instead.`,
    );
  } else if (saved > 0) {
    void notificationAsync(NotificationFeedbackType.Success);
    sayDone(`Saved ${countOf(saved, 'file')}.`);
  }
};

/** Saves, after asking where that would make a second copy. */
export const useSave = (
  record: JobRecord,
  place: SavePlace,
): { save: () => void; question: ReactNode } => {
  const [asking, setAsking] = useState(false);
  const write = (): void => attempt(saveTo(record.job.id, place));
  const allSaved = outputsOf(record).every((output) =>
    isSavedIn(output, place),
  );
  return {
    save: () => (allSaved ? setAsking(true) : write()),
    question: asking && (
      <ConfirmSheet
        title="Already saved"
        message="You have saved these results there. Saving again makes a second copy."
        action="Save again"
        onConfirm={write}
        onClose={() => setAsking(false)}
      />
    ),
  };
};
