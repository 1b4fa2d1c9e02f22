import type { ReactNode } from 'react';
import type { Size } from '@/engine/picture';
import { useFileLink } from '@/hooks/useFileLink';
import { Icon } from '../Icon';
import { TransparencyBacking } from '../TransparencyBacking';
import { SmallPicture } from './SmallPicture';

interface Props {
  path: string;
  /** The parent's, in points. */
  size: Size;
  mayBeTransparent?: boolean;
}

/** Fills its parent with a stored file. The last one stays up until the next is drawn. */
export const StoredPicture = ({
  path,
  size,
  mayBeTransparent,
}: Props): ReactNode => {
  const uri = useFileLink(path);
  if (uri === null) return <Icon name="image-outline" tone="outline" />;
  if (size.width === 0) return null;
  return (
    <>
      {mayBeTransparent && <TransparencyBacking />}
      <SmallPicture uri={uri} size={size} />
    </>
  );
};
