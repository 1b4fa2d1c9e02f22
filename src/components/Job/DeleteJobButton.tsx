import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { hasUnsavedScans } from '@/engine/jobs/retention';
import { attempt } from '@/helpers/toasts';
import { useJob } from '@/hooks/useJob';
import { ConfirmSheet } from '../ConfirmSheet';
import { HeaderButton } from '../HeaderButton';

export const DeleteJobButton = ({ jobId }: { jobId: string }): ReactNode => {
  const record = useJob(jobId);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <HeaderButton
        icon="trash-outline"
        label="Delete job"
        onPress={() => setAsking(true)}
      />
      {asking && record && (
        <ConfirmSheet
          destructive
          title="Delete this job?"
          message={
            hasUnsavedScans(record)
              ? 'It holds scans that were never saved or shared. They exist nowhere else.'
              : 'Its unsaved results go with it. Your originals and the files that you saved stay.'
          }
          action="Delete"
          onConfirm={() => attempt(jobManager.delete(jobId))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
