import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ChosenSettings } from '@/engine/model/settings';
import { isEdited } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useBackGuard } from '@/hooks/useBackGuard';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { ToolButton } from '../ToolButton';
import { CropStep } from './CropStep';
import { StraightenStep } from './StraightenStep';
import { UnsavedSheet } from './UnsavedSheet';
import { useEdit } from './useEdit';
import { useLeaving } from './useLeaving';

interface Props {
  item: SourceImage;
  settings: ChosenSettings;
}

export const Editor = ({ item, settings }: Props): ReactNode => {
  const { edit, staged, ...change } = useEdit(item, settings);
  const { phase, unsaved, refusal, save, discard } = useLeaving(item, edit);
  const [straightening, setStraightening] = useState(false);
  const [asking, setAsking] = useState(false);
  const busy = phase !== 'editing';

  useBackGuard(
    phase !== 'leaving' && unsaved && !straightening,
    () => busy || setAsking(true),
  );

  const header = (
    <Stack.Screen
      // The back swipe would take drags of the left handles.
      options={{
        title: straightening ? 'Straighten' : 'Edit',
        gestureEnabled: false,
      }}
    />
  );
  if (straightening) {
    return (
      <>
        {header}
        <StraightenStep
          item={staged}
          onApply={change.straighten}
          onClose={() => setStraightening(false)}
        />
      </>
    );
  }
  const footer = (
    <>
      {refusal && <Notice tone="danger" message={refusal} />}
      <Row>
        <ToolButton
          repeatable
          icon="refresh-outline"
          label="Rotate 90°"
          disabled={busy}
          onPress={change.rotate}
        />
        <ToolButton
          icon="scan-outline"
          label="Straighten"
          disabled={busy}
          onPress={() => setStraightening(true)}
        />
        <ToolButton
          icon="arrow-undo-outline"
          label="Reset"
          disabled={busy || !isEdited({ edit })}
          onPress={change.reset}
        />
      </Row>
      <Button kind="primary" label="Done" disabled={busy} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      {header}
      <CropStep item={staged} settings={settings} onCrop={change.crop} />
      {asking && (
        <UnsavedSheet
          onKeep={save}
          onDiscard={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};
