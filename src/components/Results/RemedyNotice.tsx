import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { selectAgain } from '@/atoms/selectAgain';
import { retryOffers } from '@/engine/jobs/retryOffers';
import type { JobRecord } from '@/engine/model/record';
import type { Problem } from '@/engine/model/remedy';
import { remedyWords } from '@/helpers/remedyWords';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  record: JobRecord;
  problem: Problem;
  message: string;
}

/** A problem, with the steps that would fix it. */
export const RemedyNotice = ({
  record,
  problem,
  message,
}: Props): ReactNode => (
  <Notice leading tone="warning" message={message}>
    {retryOffers(record, problem).map((offer) => (
      <Button
        key={offer.remedy}
        kind="quiet"
        label={remedyWords(offer.remedy, offer.sizes, true)}
        onPress={() => attempt(jobManager.retry(record.job.id, offer))}
      />
    ))}
    <Button
      kind="quiet"
      label="Change settings"
      onPress={() => attempt(selectAgain(record))}
    />
  </Notice>
);
