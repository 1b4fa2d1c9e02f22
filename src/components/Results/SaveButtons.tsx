import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import type { JobRecord } from '@/engine/model/record';
import { useTask } from '@/hooks/useTask';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Label } from '../Label';
import { attemptShare } from './attemptShare';
import { placeLabels, placesFor, saveAdvice } from './savePlaces';
import { useSave } from './useSave';

export const SaveButtons = ({ record }: { record: JobRecord }): ReactNode => {
  const [place, other] = placesFor(record);
  const advice = saveAdvice(record);
  const { save, question } = useSave(record, place);
  const busy = useTask(record.job.id, 'export');
  return (
    <>
      {advice !== '' && (
        <Label small tone="muted">
          {advice}
        </Label>
      )}
      <ButtonRow>
        <Button
          icon="share-outline"
          label="Share"
          disabled={busy}
          onPress={() => attemptShare(jobManager.share(record.job.id))}
        />
        <Button
          kind="primary"
          icon="download-outline"
          label={other ? placeLabels[place] : 'Save'}
          disabled={busy}
          onPress={save}
        />
      </ButtonRow>
      {question}
    </>
  );
};
