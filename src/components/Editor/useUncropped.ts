import type { SourceImage } from '@/engine/model/sourceItem';
import type { Corners } from '@/engine/picture';
import { usePreview, type Preview } from '../Preview/usePreview';

/** Sharp on a phone's screen at twice the size that fits it. */
const previewSide = 2048;

/** The picture before it is cropped and turned, which the screen does itself. */
export const useUncropped = (
  item: SourceImage,
  corners: Corners | null,
): Preview =>
  usePreview(
    {
      ...item,
      transparent: item.facts.hasAlpha,
      edit: { ...item.edit, corners, crop: null, rotation: 0 },
    },
    previewSide,
  );
