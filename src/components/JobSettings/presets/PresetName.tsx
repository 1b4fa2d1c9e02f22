import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Preset } from '@/engine/model/prefs';
import { presetNameProblem } from '@/engine/model/presets';
import { Button } from '../../Button';
import { ButtonRow } from '../../ButtonRow';
import { Field } from '../../Field';

interface Props {
  name: string;
  others: Preset[];
  onSave: (name: string) => void;
  onCancel: () => void;
}

export const PresetName = ({
  name,
  others,
  onSave,
  onCancel,
}: Props): ReactNode => {
  const [typed, setTyped] = useState(name);
  const [tried, setTried] = useState(false);
  const problem = presetNameProblem(typed, others);
  const save = (): void => (problem ? setTried(true) : onSave(typed.trim()));
  return (
    <>
      <Field
        label="Preset name"
        inSheet
        autoFocus
        autoCapitalize="sentences"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={tried ? problem : null}
      />
      <ButtonRow>
        <Button kind="quiet" label="Cancel" onPress={onCancel} />
        <Button label="Save preset" onPress={save} />
      </ButtonRow>
    </>
  );
};
