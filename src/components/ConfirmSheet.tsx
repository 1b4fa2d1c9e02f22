import type { ReactNode } from 'react';
import { Button } from './Button';
import { Label } from './Label';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  action: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const ConfirmSheet = ({
  title,
  message,
  action,
  destructive,
  onConfirm,
  onClose,
}: Props): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <Label>{message}</Label>
    <Button
      kind={destructive ? 'danger' : 'primary'}
      label={action}
      onPress={() => {
        onClose();
        onConfirm();
      }}
    />
    <Button kind="quiet" label="Cancel" onPress={onClose} />
  </Sheet>
);
