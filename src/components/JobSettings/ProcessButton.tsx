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

export const ProcessButton = (): ReactNode => {
  const reading = useSettingsForm().draft.arriving > 0;
  const [refusal, setRefusal] = useState<string | null>(null);
  const [starting, setStarting] = useState(false);
  const waiting = starting && reading;

  const process = (): void => {
    if (!checkNumbers()) return;
    setStarting(reading);
    processDraft().then(
      (id) => id && openJob(id),
      (error: unknown) => setRefusal(reasonOf(error)),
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
        label={waiting ? 'Reading photos…' : 'Process'}
        disabled={waiting}
        onPress={process}
      />
    </>
  );
};
