import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { useTask } from '@/hooks/useTask';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useSave, usualPlace } from './useSave';

export const SaveButtons = ({ record }: { record: JobRecord }): ReactNode => {
  const place = usualPlace(record);
  const { save, question } = useSave(record, place);
  const busy = useTask(record.job.id, 'export');
  return (
    <>
      <ButtonRow>
        <Button
          icon="share-outline"
          label="Share"
          disabled={busy}
          onPress={() => attempt(jobManager.share(record.job.id))}
        />
        <Button
          kind="primary"
          icon="download-outline"
          label={place === 'gallery' ? 'Save to gallery' : 'Save'}
          disabled={busy}
          onPress={save}
        />
      </ButtonRow>
      {question}
    </>
  );
};
