import type { ReactNode } from 'react';
import type { OutputFile } from '@/engine/model/outputFile';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { NameField } from './NameField';

interface Props {
  output: OutputFile;
  onClose: () => void;
}

export const RenameSheet = ({ output, onClose }: Props): ReactNode => (
  <Sheet title="Rename" onClose={onClose}>
    <NameField
      inSheet
      autoFocus
      selectTextOnFocus
      output={output}
      onSubmitEditing={onClose}
    />
    <Button kind="primary" label="Done" onPress={onClose} />
  </Sheet>
);
