import type { ReactNode } from 'react';
import { pixelCount, type Size } from '@/engine/picture';
import { useFileLink } from '@/hooks/useFileLink';
import { Layer, type LayerProps } from './Layer';

// Android refuses to draw a bitmap of more than 100 MB.
const mostPixelsToZoom = 24_000_000;

interface Props extends LayerProps {
  file: Size & { uri: string; gone: boolean };
  whenGone: string;
}

export const StoredLayer = ({ file, whenGone, ...layer }: Props): ReactNode => {
  const uri = useFileLink(file.uri);
  if (file.gone || uri === null) return <Layer {...layer} error={whenGone} />;
  return (
    <Layer
      {...layer}
      uri={uri}
      allowDownscaling={pixelCount(file) > mostPixelsToZoom}
    />
  );
};
