import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { device } from '@/device';
import { attempt, toast } from '@/helpers/toasts';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Section } from '../Section';

const clear = async (): Promise<void> => {
  await jobManager.clear();
  await device.files.sweepTemporaries();
  toast('good', 'Job history cleared.');
};

export const HistorySection = (): ReactNode => {
  const [asking, setAsking] = useState(false);
  return (
    <Section title="History">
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
          message="This deletes every job, with its unsaved results and recognised text. Your originals and the files that you saved stay."
          action="Clear"
          onConfirm={() => attempt(clear())}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
};
