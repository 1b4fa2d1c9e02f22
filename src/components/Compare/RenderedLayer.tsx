import type { ReactNode } from 'react';
import type { SourceImage } from '@/engine/model/sourceItem';
import { usePreview } from '../Preview/usePreview';
import { Layer, type LayerProps } from './Layer';

/** Holds every pixel of a 12-megapixel photo. */
const previewSide = 4096;

/** A source with its edit applied, as the result was made from it. */
export const RenderedLayer = ({
  item,
  ...layer
}: LayerProps & { item: SourceImage }): ReactNode => (
  <Layer {...layer} {...usePreview(item, previewSide)} />
);
