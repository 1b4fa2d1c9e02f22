import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { draftAtom } from '@/atoms/draft';
import { jobManager, jobsAtom } from '@/atoms/jobs';
import { storageUse } from '@/engine/jobs/storageUse';
import { formatBytes } from '@/engine/units';
import { attempt, doneToast } from '@/helpers/toasts';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Label } from '../Label';
import { Section } from '../Section';

const clear = async (): Promise<void> => {
  const sayDone = doneToast();
  await jobManager.clear();
  sayDone('Job history cleared.');
};

export const StorageSection = (): ReactNode => {
  const [asking, setAsking] = useState(false);
  const { inUse, freeable } = storageUse(
    useAtomValue(jobsAtom),
    useAtomValue(draftAtom),
  );
  return (
    <Section title="Storage">
      <Label testID="storage">
        Jobs use {formatBytes(inUse)} on this device.
      </Label>
      {freeable > 0 && (
        <>
          <Label small tone="muted">
            Copies of picked photos serve Compare, Retry and Extract text.
            Freeing them keeps every result and scan.
          </Label>
          <Button
            label={`Free the copies (${formatBytes(freeable)})`}
            onPress={() => attempt(jobManager.freeCopies())}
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
          onConfirm={() => attempt(clear())}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
};
