import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import type { OutputFile } from '@/engine/model/outputFile';
import type { JobRecord } from '@/engine/model/record';
import { kilobyte } from '@/engine/units';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  record: JobRecord;
  output: OutputFile;
}

// A near miss must not round down to the target itself.
const shownKB = (bytes: number, targetKB: number): number =>
  Math.max(Math.round(bytes / kilobyte), targetKB + 1);

export const MissedTarget = ({
  record: { job, settings },
  output,
}: Props): ReactNode =>
  output.targetMet === false && (
    <Notice
      tone="warning"
      message={`Couldn't reach ${settings.targetKB} KB; smallest is ${shownKB(output.bytes, settings.targetKB ?? 0)} KB`}
    >
      {(settings.resize === 'none' || settings.resize === 'longest') && (
        <Button
          kind="quiet"
          icon="refresh-outline"
          label="Retry with Auto"
          onPress={() => attempt(jobManager.retry(job.id, true))}
        />
      )}
    </Notice>
  );
