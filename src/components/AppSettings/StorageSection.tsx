import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager, jobsAtom, tasksAtom } from '@/atoms/jobs';
import { device } from '@/device';
import { bytesInUse, freeableBytes } from '@/engine/jobs/storageUse';
import { formatBytes } from '@/engine/units';
import { attempt, doneToast } from '@/helpers/toasts';
import { useLoaded } from '@/hooks/useLoaded';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Label } from '../Label';
import { Section } from '../Section';

const clear = async (): Promise<void> => {
  const sayDone = doneToast();
  await jobManager.clear();
  sayDone('Job history cleared.');
};

const measure = (): Promise<number> => bytesInUse(device.files);

export const StorageSection = (): ReactNode => {
  const [asking, setAsking] = useState(false);
  const [removals, setRemovals] = useState(0);
  const { length: tasks } = useAtomValue(tasksAtom);
  // Measured again whenever work or a removal has ended.
  const { value: inUse, failed } = useLoaded(measure, `${tasks} ${removals}`);
  const freeable = freeableBytes(useAtomValue(jobsAtom));
  const remove = (removal: Promise<void>): void =>
    attempt(removal.finally(() => setRemovals((count) => count + 1)));
  const unknown = failed ? 'The space in use is not known.' : 'Measuring…';
  return (
    <Section title="Storage">
      <Label testID="storage">
        {inUse === undefined
          ? unknown
          : `Jobs use ${formatBytes(inUse)} on this device.`}
      </Label>
      {freeable > 0 && (
        <>
          <Label small tone="muted">
            Copies of picked photos serve Compare, Retry and Extract text.
            Freeing them keeps every result and scan, and the photos that still
            wait for a result.
          </Label>
          <Button
            label={`Free the copies (${formatBytes(freeable)})`}
            onPress={() => remove(jobManager.freeCopies())}
          />
        </>
      )}
      <Button
        kind="danger"
        icon="trash-outline"
        label="Clear job history"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title="Clear job history?"
          message="This deletes every job and any waiting selection, with their scans, unsaved results and recognised text. Your originals and the files that you saved stay."
          action="Clear"
          onConfirm={() => remove(clear())}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
};
