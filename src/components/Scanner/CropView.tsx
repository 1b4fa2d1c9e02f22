import type { ReactNode } from 'react';
import type { Corners, Rotation } from '@/engine/picture';
import { frameCorners } from '@/engine/scan';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CornerEditor } from './CornerEditor';
import { useCornerEdit } from './useCornerEdit';
import type { CapturedPage } from './useShot';

interface Props {
  page: CapturedPage;
  keeping: boolean;
  /** Why the page could not be kept. */
  refusal: string | null;
  onRetake(): void;
  onKeep(corners: Corners, rotation: Rotation): void;
}

export const CropView = ({
  page,
  keeping,
  refusal,
  onRetake,
  onKeep,
}: Props): ReactNode => {
  const edit = useCornerEdit(page.corners ?? frameCorners, 0);
  const footer = (
    <>
      {refusal && (
        <Notice
          tone="danger"
          message={`This page is not kept yet. ${refusal}`}
        />
      )}
      <ButtonRow>
        <Button
          icon="camera-outline"
          label="Retake"
          disabled={keeping}
          onPress={onRetake}
        />
        <Button
          repeatable
          icon="refresh-outline"
          label="Rotate 90°"
          disabled={keeping}
          onPress={edit.rotate}
        />
      </ButtonRow>
      <Button
        kind="primary"
        label="Keep"
        disabled={keeping}
        onPress={() => onKeep(edit.read(), edit.rotation)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <CornerEditor
        picture={page}
        label="Captured page"
        edit={edit}
        found={page.corners !== null}
      />
    </Screen>
  );
};
