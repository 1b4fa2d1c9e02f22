import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { processDraft } from '@/atoms/processing';
import { reasonOf } from '@/engine/failure';
import { openJob } from '@/helpers/openJob';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { checkNumbers } from './checkNumbers';
import { useSettingsForm } from './useSettingsForm';

// Progress would only flash by for a job this short, and drawing it holds the job up.
const headStartMs = 400;

export const ProcessButton = (): ReactNode => {
  const reading = useSettingsForm().draft.arriving > 0;
  const [refusal, setRefusal] = useState<string | null>(null);
  const [starting, setStarting] = useState(false);
  const doing = reading ? 'Reading photos…' : 'Processing…';

  const process = (): void => {
    if (!checkNumbers()) return;
    setStarting(true);
    processDraft(headStartMs).then(
      (id) => id && openJob(id),
      (error: unknown) => {
        setStarting(false);
        setRefusal(reasonOf(error));
      },
    );
  };

  return (
    <>
      {refusal && (
        <View testID="refusal">
          <Notice tone="danger" message={refusal} />
        </View>
      )}
      <Button
        kind="primary"
        testID="process"
        label={starting ? doing : 'Process'}
        disabled={starting}
        onPress={process}
      />
    </>
  );
};
