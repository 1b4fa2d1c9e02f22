import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Label } from '../Label';
import { Sheet } from '../Sheet';

interface Props {
  onKeep(): void;
  onDiscard(): void;
  onClose(): void;
}

export const UnsavedSheet = ({
  onKeep,
  onDiscard,
  onClose,
}: Props): ReactNode => {
  const answer = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title="Keep your changes?" onClose={onClose}>
      <Label>The original stays as it is either way.</Label>
      <Button kind="primary" label="Keep changes" onPress={answer(onKeep)} />
      <Button
        kind="danger"
        label="Discard changes"
        onPress={answer(onDiscard)}
      />
    </Sheet>
  );
};
