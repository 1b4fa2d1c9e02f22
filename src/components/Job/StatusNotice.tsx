import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { canRetry } from '@/engine/jobs/retry';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { statusWords } from './statusWords';

export const StatusNotice = ({ record }: { record: JobRecord }): ReactNode => {
  const message = statusWords(record);
  const { id, status } = record.job;
  return (
    message !== '' && (
      <Notice
        tone={status === 'failed' ? 'danger' : 'warning'}
        message={message}
      >
        {canRetry(record) && (
          <Button
            kind="quiet"
            icon="refresh-outline"
            label="Retry"
            onPress={() => attempt(jobManager.retry(id))}
          />
        )}
      </Notice>
    )
  );
};
