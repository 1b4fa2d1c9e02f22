import type { ReactNode } from 'react';
import { device } from '@/device';
import type { PictureEdit } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { Rotation } from '@/engine/picture';
import { findCorners } from '@/engine/previews/findCorners';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useLoaded } from '@/hooks/useLoaded';
import { Waiting } from '../Preview/Waiting';
import { CornerPicker } from './CornerPicker';
import { useUncropped } from './useUncropped';

interface Props {
  item: SourceImage;
  onApply(straightened: PictureEdit, rotation: Rotation): void;
  onClose(): void;
}

// The corners can still be set by hand if the search fails.
const detect = (item: SourceImage) =>
  findCorners(device, item).catch(() => null);

export const StraightenStep = ({
  item,
  onApply,
  onClose,
}: Props): ReactNode => {
  const { uri, error } = useUncropped(item, null);
  const { value: detected } = useLoaded(detect, item);
  useBackGuard(true, onClose);

  if (!uri || detected === undefined) return <Waiting error={error} />;
  return <CornerPicker {...{ item, uri, detected, onApply, onClose }} />;
};
