import type { ReactNode } from 'react';
import { Row } from '../Row';
import { ToolButton } from '../ToolButton';

interface Props {
  busy: boolean;
  onRotate: () => void;
  onStraighten: () => void;
  onCover: () => void;
  /** Absent while there is nothing to take back. */
  onReset?: () => void;
}

export const CropTools = ({
  busy,
  onRotate,
  onStraighten,
  onCover,
  onReset,
}: Props): ReactNode => (
  <Row>
    <ToolButton
      repeatable
      icon="refresh-outline"
      label="Rotate 90°"
      disabled={busy}
      onPress={onRotate}
    />
    <ToolButton
      icon="scan-outline"
      label="Straighten"
      disabled={busy}
      onPress={onStraighten}
    />
    <ToolButton
      icon="eye-off-outline"
      label="Cover"
      disabled={busy}
      onPress={onCover}
    />
    <ToolButton
      icon="arrow-undo-outline"
      label="Reset"
      disabled={busy || !onReset}
      onPress={onReset}
    />
  </Row>
);
