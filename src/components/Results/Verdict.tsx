import type { ReactNode } from 'react';
import {
  illegibleImages,
  missedImages,
  wholeTargetMet,
} from '@/engine/jobs/verdict';
import { presentImages } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import {
  illegibleWords,
  missWords,
  overLimitWords,
} from '@/helpers/verdictWords';
import { RemedyNotice } from './RemedyNotice';

/** What would get a file refused or leave it unread, before anything else. */
export const Verdict = ({ record }: { record: JobRecord }): ReactNode => {
  const { job, settings } = record;
  const wholeMissed = wholeTargetMet(record) === false;
  const overLimit = wholeMissed
    ? missWords(job.totalOutBytes, settings.targetKB ?? 0)
    : overLimitWords(record);
  const illegible = illegibleWords(record);
  return (
    <>
      {overLimit !== null && (
        <RemedyNotice
          record={record}
          kind="overTarget"
          images={wholeMissed ? presentImages(record) : missedImages(record)}
          message={overLimit}
        />
      )}
      {illegible !== null && (
        <RemedyNotice
          record={record}
          kind="textTooSmall"
          images={illegibleImages(record)}
          message={illegible}
        />
      )}
    </>
  );
};
