import type { ShareOutcome } from '@/engine/ports';
import { attempt, toast } from '@/helpers/toasts';

/** Says so where a browser downloaded what it was asked to share. */
export const attemptShare = (sharing: Promise<ShareOutcome | null>): void =>
  attempt(
    sharing.then((outcome) => {
      if (outcome !== 'downloaded') return;
      toast(
        'muted',
        'Downloaded instead, as this browser would not share it. Chrome shares at most 10 files or 50 MB, and no ZIP.',
      );
    }),
  );
