import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { hasUnsavedScans } from '@/engine/jobs/retention';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { ConfirmSheet } from '../ConfirmSheet';
import { HeaderButton } from '../HeaderButton';

export const DeleteJobButton = ({
  record,
}: {
  record: JobRecord;
}): ReactNode => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <HeaderButton
        icon="trash-outline"
        label="Delete job"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title="Delete this job?"
          message={
            hasUnsavedScans(record)
              ? 'It holds scans that were never saved or shared. They exist nowhere else.'
              : 'Its unsaved results go with it. Your originals and the files that you saved stay.'
          }
          action="Delete"
          onConfirm={() => attempt(jobManager.delete(record.job.id))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
