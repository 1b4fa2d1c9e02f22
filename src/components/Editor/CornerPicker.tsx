import type { ReactNode } from 'react';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { Corners, Rotation } from '@/engine/picture';
import { frameCorners } from '@/engine/scan';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Row } from '../Row';
import { CornerEditor } from '../Scanner/CornerEditor';
import { useCornerEdit } from '../Scanner/useCornerEdit';
import { Screen } from '../Screen';
import { ToolButton } from '../ToolButton';

interface Props {
  item: SourceImage;
  uri: string;
  detected: Corners | null;
  onApply(corners: Corners, rotation: Rotation): void;
  onClose(): void;
}

export const CornerPicker = ({
  item,
  uri,
  detected,
  onApply,
  onClose,
}: Props): ReactNode => {
  const start = item.edit.corners ?? detected;
  const edit = useCornerEdit(start ?? frameCorners, item.edit.rotation);
  const apply = () => {
    onApply(edit.read(), edit.rotation);
    onClose();
  };

  const footer = (
    <>
      <Row>
        <ToolButton
          repeatable
          icon="refresh-outline"
          label="Rotate 90°"
          onPress={edit.rotate}
        />
        <ToolButton
          icon="document-outline"
          label="Find page"
          disabled={!detected}
          onPress={() => detected && edit.place(detected)}
        />
        <ToolButton
          icon="expand-outline"
          label="Whole picture"
          onPress={() => edit.place(frameCorners)}
        />
      </Row>
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button kind="primary" label="Apply" onPress={apply} />
      </ButtonRow>
    </>
  );
  return (
    <Screen footer={footer}>
      <CornerEditor
        picture={{ ...item.facts, uri }}
        label="Picture to straighten"
        edit={edit}
        found={start !== null}
      />
    </Screen>
  );
};
