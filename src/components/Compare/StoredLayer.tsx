import type { ReactNode } from 'react';
import type { Size } from '@/engine/picture';
import { useFileLink } from '@/hooks/useFileLink';
import { fullDetail } from './fullDetail';
import { Layer, type LayerProps } from './Layer';

interface Props extends LayerProps {
  file: Size & { uri: string; gone?: boolean };
  whenGone: string;
}

export const StoredLayer = ({ file, whenGone, ...layer }: Props): ReactNode => {
  const uri = useFileLink(file.uri);
  if (file.gone === true || uri === null)
    return <Layer {...layer} error={whenGone} />;
  return <Layer {...layer} uri={uri} detail={fullDetail(file)} />;
};
