import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { canRetry, isFinished, itemLabel } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { countOf, listOf } from '@/helpers/words';
import { Button } from '../Button';
import { Notice } from '../Notice';

const messageFor = (record: JobRecord): string | null => {
  const { job, items, bundle, settings } = record;
  const left = items.filter((item) => !isFinished(record, item));
  const finished = `${items.length - left.length} of ${items.length} finished.`;
  if (job.status === 'cancelled') return `Cancelled. ${finished}`;
  if (job.status === 'failed') {
    return ['Failed.', job.error, finished].filter(Boolean).join(' ');
  }
  if (left.length === 0) return null;
  const where = bundle
    ? ` and did not go into the ${settings.output.toUpperCase()}`
    : '';
  return `${countOf(left.length, 'file')} failed${where}: ${listOf(left.map(itemLabel))}.`;
};

export const StatusNotice = ({ record }: { record: JobRecord }): ReactNode => {
  const message = messageFor(record);
  const { id, status } = record.job;
  return (
    message && (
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
