import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { selectAgain } from '@/atoms/selectAgain';
import { device } from '@/device';
import { remediesFor } from '@/engine/jobs/verdict';
import type { Problem, Remedy } from '@/engine/jobs/verdict';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { Notice } from '../Notice';

const labels: Record<Remedy, string> = {
  jpeg: 'Retry as JPEG',
  webp: 'Retry as WebP',
  auto: 'Retry with Auto',
  bw: 'Retry in black and white',
};

interface Props extends Problem {
  record: JobRecord;
  message: string;
}

/** A problem, with the steps that would fix it. */
export const RemedyNotice = ({
  record,
  message,
  ...problem
}: Props): ReactNode => {
  const remedies = remediesFor(record, problem, device.codec.encodesWebp);
  return (
    <Notice leading tone="warning" message={message}>
      {remedies.map(({ remedy, ...revision }) => (
        <Button
          key={remedy}
          kind="quiet"
          label={labels[remedy]}
          onPress={() => attempt(jobManager.retry(record.job.id, revision))}
        />
      ))}
      {remedies.length < 2 && (
        <Button
          kind="quiet"
          label="Change settings"
          onPress={() => attempt(selectAgain(record))}
        />
      )}
    </Notice>
  );
};
