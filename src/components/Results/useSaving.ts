import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { jobManager } from '@/atoms/jobs';
import { device } from '@/device';
import type { OutputFile } from '@/engine/model/outputFile';
import type { JobRecord } from '@/engine/model/record';
import { asNamedFile, saveToFolder, saveToGallery } from '@/engine/jobs/saving';
import { attempt, toast } from '@/helpers/toasts';
import { countOf } from '@/helpers/words';

type Place = Exclude<OutputFile['savedTo'], 'none'>;

export interface Saving {
  /** Where the main button saves. */
  place: Place;
  busy: boolean;
  /** Set while the user is asked whether to save a second copy there. */
  repeat: Place | null;
  save: (place: Place) => void;
  saveAgain: (place: Place) => void;
  dropRepeat: () => void;
  share: () => void;
}

const savers = { gallery: saveToGallery, files: saveToFolder };

export const useSaving = (
  { job, bundle }: JobRecord,
  outputs: OutputFile[],
): Saving => {
  const { exporter } = device;
  const [busy, setBusy] = useState(false);
  const [repeat, setRepeat] = useState<Place | null>(null);
  // State lags behind the second tap of a double tap.
  const working = useRef(false);

  const alone = (work: () => Promise<void>): void => {
    if (working.current) return;
    working.current = true;
    setBusy(true);
    attempt(
      work().finally(() => {
        working.current = false;
        setBusy(false);
      }),
    );
  };

  const write = (place: Place, files: OutputFile[]): void =>
    alone(async () => {
      const storedJob = jobManager.storedJob(job.id);
      const { saved, shared } = await savers[place](exporter, storedJob, files);
      if (shared > 0) {
        toast(
          'warning',
          `The gallery did not take ${countOf(shared, 'file')}, so Share opened instead.`,
        );
      } else if (saved > 0) {
        void notificationAsync(NotificationFeedbackType.Success);
        toast('good', `Saved ${countOf(saved, 'file')}.`);
      }
    });

  return {
    place: exporter.gallery && !bundle ? 'gallery' : 'files',
    busy,
    repeat,
    save(place) {
      const unsaved = outputs.filter(({ savedTo }) => savedTo === 'none');
      if (unsaved.length > 0) write(place, unsaved);
      else setRepeat(place);
    },
    saveAgain: (place) => write(place, outputs),
    dropRepeat: () => setRepeat(null),
    share: () => alone(() => exporter.share(outputs.map(asNamedFile))),
  };
};
