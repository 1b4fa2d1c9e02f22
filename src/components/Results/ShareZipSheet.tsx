import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { device } from '@/device';
import { packForSharing } from '@/engine/processing/bundle';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';

interface Props {
  jobId: string;
  onClose: () => void;
}

/** Packs while it is open; closing it cancels. */
export const ShareZipSheet = ({ jobId, onClose }: Props): ReactNode => {
  const [fraction, setFraction] = useState(0);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (_: string, done: number | null): void =>
      setFraction(done ?? 1);
    attempt(
      packForSharing(
        { device, signal, report },
        jobManager.storedJob(jobId).record,
      )
        .finally(() => signal.aborted || close())
        .then((archive) => device.exporter.share([archive])),
    );
    return () => controller.abort();
  }, [jobId]);

  return (
    <Sheet title="Packing the ZIP" onClose={onClose}>
      <ProgressBar label="Packing the ZIP" fraction={fraction} />
      <Button label="Cancel" onPress={onClose} />
    </Sheet>
  );
};
