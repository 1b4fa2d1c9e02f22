import type { ReactNode } from 'react';
import { wholeTargetMet } from '@/engine/jobs/verdict';
import type { JobRecord } from '@/engine/model/record';
import {
  illegibleWords,
  missWords,
  overLimitWords,
  vainRetryWords,
} from '@/helpers/verdictWords';
import { Notice } from '../Notice';
import { RemedyNotice } from './RemedyNotice';

/** What would get a file refused or leave it unread, before anything else. */
export const Verdict = ({ record }: { record: JobRecord }): ReactNode => {
  const { job, settings } = record;
  const overLimit =
    wholeTargetMet(record) === false
      ? missWords(job.totalOutBytes, settings.targetKB ?? 0)
      : overLimitWords(record);
  const illegible = illegibleWords(record);
  const vainRetry = vainRetryWords(record);
  return (
    <>
      {vainRetry !== null && <Notice tone="muted" message={vainRetry} />}
      {overLimit !== null && (
        <RemedyNotice
          record={record}
          problem="overTarget"
          message={overLimit}
        />
      )}
      {illegible !== null && (
        <RemedyNotice
          record={record}
          problem="textTooSmall"
          message={illegible}
        />
      )}
    </>
  );
};
