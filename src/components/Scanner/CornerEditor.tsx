import type { ReactNode } from 'react';
import { turnSize } from '@/engine/crop/editRules';
import type { Size } from '@/engine/picture';
import { TurnedImage } from '../Preview/TurnedImage';
import { CornerHandle } from './CornerHandle';
import { PageOutline } from './PageOutline';
import { Stage } from './Stage';
import type { CornerEdit } from './useCornerEdit';

interface Props {
  picture: Size & { uri: string };
  label: string;
  edit: CornerEdit;
  /** Whether the corners started on a page. */
  found: boolean;
}

export const CornerEditor = ({
  picture,
  label,
  edit: { onScreen: corners, rotation },
  found,
}: Props): ReactNode => (
  <Stage
    shape={turnSize(picture, rotation)}
    hint={
      found
        ? 'Drag a corner if it is off the page'
        : 'No page edges found. Drag the corners to crop.'
    }
  >
    {(size) => (
      <>
        <TurnedImage uri={picture.uri} {...{ label, rotation, size }} />
        <PageOutline corners={corners} size={size} />
        {([0, 1, 2, 3] as const).map((index) => (
          <CornerHandle key={index} {...{ corners, index, size }} />
        ))}
      </>
    )}
  </Stage>
);
