import type { ReactNode } from 'react';
import { workshop } from '@/atoms/jobs';
import type { JobRecord, OutputFile } from '@/engine/jobs/record';
import { kilobyte } from '@/engine/units';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  record: JobRecord;
  output: OutputFile;
}

export const MissedTarget = ({
  record: { job, settings },
  output,
}: Props): ReactNode =>
  output.targetMet === false && (
    <Notice
      tone="warning"
      message={`Couldn't reach ${settings.targetKB} KB; smallest is ${Math.ceil(output.bytes / kilobyte)} KB`}
    >
      {(settings.resize === 'none' || settings.resize === 'longest') && (
        <Button
          kind="quiet"
          icon="refresh-outline"
          label="Retry with Auto"
          onPress={() => attempt(workshop.retry(job.id, true))}
        />
      )}
    </Notice>
  );
