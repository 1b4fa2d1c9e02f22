import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { progressAtom } from '@/atoms/progress';
import { useTask } from '@/hooks/useTask';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { ToolButton } from '../ToolButton';
import { attemptShare } from './attemptShare';

const Packing = ({ jobId }: { jobId: string }): ReactNode => {
  const fraction = useAtomValue(progressAtom)[jobId]?.bundle ?? null;
  const cancel = (): void => jobManager.stop(jobId, 'pack');
  return (
    <Sheet title="Packing the ZIP" onClose={cancel}>
      <ProgressBar label="Packing the ZIP" fraction={fraction ?? 0} />
      <Button label="Cancel" onPress={cancel} />
    </Sheet>
  );
};

export const ShareZipButton = ({ jobId }: { jobId: string }): ReactNode => (
  <>
    <ToolButton
      icon="archive-outline"
      label="Share as ZIP"
      onPress={() => attemptShare(jobManager.shareAsZip(jobId))}
    />
    {useTask(jobId, 'pack') && <Packing jobId={jobId} />}
  </>
);
