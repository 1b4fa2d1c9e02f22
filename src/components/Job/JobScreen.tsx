import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFileCheck } from '@/hooks/useFileCheck';
import { useJob } from '@/hooks/useJob';
import { Results } from '../Results/Results';
import { Row } from '../Row';
import { GoHome } from '../Shell/GoHome';
import { TextResult } from '../Text/TextResult';
import { DeleteJobButton } from './DeleteJobButton';
import { Progress } from './Progress';
import { StatusNotice } from './StatusNotice';
import { UseAgainButton } from './UseAgainButton';

/** Progress while the job runs, then its results in the same place. */
export const JobScreen = (): ReactNode => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useJob(id);
  useFileCheck(id);
  if (!record) return <GoHome />;
  const { status, action } = record.job;
  const running = status === 'running';
  const reading = action === 'ocr';
  return (
    <>
      <Stack.Screen
        options={{
          title: running ? 'Processing' : reading ? 'Text' : 'Results',
          headerRight: () => !running && <DeleteJobButton jobId={id} />,
        }}
      />
      {running && <Progress record={record} />}
      {!running && !reading && <Results record={record} />}
      {!running && reading && (
        <TextResult record={record} errorOf={({ error }) => error}>
          <StatusNotice record={record} />
          <Row>
            <UseAgainButton record={record} />
          </Row>
        </TextResult>
      )}
    </>
  );
};
