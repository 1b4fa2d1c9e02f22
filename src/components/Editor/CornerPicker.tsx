import { useState, type ReactNode } from 'react';
import { withCorners } from '@/engine/crop/editRules';
import type { PictureEdit } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { Corners, Rotation } from '@/engine/picture';
import { frameCorners } from '@/engine/scan';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import { CornerEditor } from '../Scanner/CornerEditor';
import { useCornerEdit } from '../Scanner/useCornerEdit';
import { Screen } from '../Screen';
import { ToolButton } from '../ToolButton';

interface Props {
  item: SourceImage;
  uri: string;
  detected: Corners | null;
  onApply(straightened: PictureEdit, rotation: Rotation): void;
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
  const [asking, setAsking] = useState(false);
  const applyTo = (from: PictureEdit) => {
    const straightened = withCorners(from, edit.read());
    if (!straightened) return setAsking(true);
    onApply(straightened, edit.rotation);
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
        <Button
          kind="primary"
          label="Apply"
          onPress={() => applyTo(item.edit)}
        />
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
      {asking && (
        <ConfirmSheet
          title="Undo your crop?"
          message="This page lies in the part that you cropped off. Straightening it brings that part back."
          action="Undo the crop"
          onConfirm={() => applyTo({ ...item.edit, crop: null })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
};
