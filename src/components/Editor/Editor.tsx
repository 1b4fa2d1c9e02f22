import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ChosenSettings } from '@/engine/model/settings';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useBackGuard } from '@/hooks/useBackGuard';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CoverStep } from './Cover/CoverStep';
import { CropStep } from './CropStep';
import { CropTools } from './CropTools';
import { StraightenStep } from './StraightenStep';
import { UnsavedSheet } from './UnsavedSheet';
import { useEdit } from './useEdit';
import { useLeaving } from './useLeaving';

interface Props {
  item: SourceImage;
  settings: ChosenSettings;
}

const titles = { crop: 'Edit', straighten: 'Straighten', cover: 'Cover' };

export const Editor = ({ item, settings }: Props): ReactNode => {
  const { edit, staged, ...change } = useEdit(item, settings);
  const { phase, unsaved, refusal, save, discard } = useLeaving(item, edit);
  const [step, setStep] = useState<keyof typeof titles>('crop');
  const [asking, setAsking] = useState(false);
  const busy = phase !== 'editing';

  useBackGuard(
    phase !== 'leaving' && unsaved && step !== 'straighten',
    () => busy || setAsking(true),
  );

  const open = (next: typeof step) => () => {
    change.restage();
    setStep(next);
  };
  const ending = (
    <>
      {refusal && <Notice tone="danger" message={refusal} />}
      <Button kind="primary" label="Done" disabled={busy} onPress={save} />
    </>
  );
  const cropFooter = (
    <>
      <CropTools
        busy={busy}
        onRotate={change.rotate}
        onStraighten={open('straighten')}
        onCover={open('cover')}
        onReset={change.reset}
      />
      {ending}
    </>
  );
  return (
    <>
      <Stack.Screen
        // The back swipe would take drags of the left handles.
        options={{ title: titles[step], gestureEnabled: false }}
      />
      {step === 'crop' && (
        <Screen footer={cropFooter}>
          <CropStep item={staged} settings={settings} onCrop={change.crop} />
        </Screen>
      )}
      {step === 'straighten' && (
        <StraightenStep
          item={staged}
          onApply={change.straighten}
          onClose={() => setStep('crop')}
        />
      )}
      {step === 'cover' && (
        <CoverStep
          item={staged}
          {...{ busy, ending }}
          onCover={change.cover}
          onClose={open('crop')}
        />
      )}
      {asking && (
        <UnsavedSheet
          onKeep={save}
          onDiscard={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
