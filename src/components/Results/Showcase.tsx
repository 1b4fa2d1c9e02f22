import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { columnWidth, space } from '@/constants';
import type { Size } from '@/engine/picture';

// Leaves the totals in view under a tall picture.
const mostOfWindow = 0.42;

interface Props {
  shape: Size;
  children: ReactNode;
}

/** The room for one large picture: the column's width, unless that makes it too tall. */
export const Showcase = ({ shape, children }: Props): ReactNode => {
  const window = useWindowDimensions();
  const width = Math.min(window.width, columnWidth) - 2 * space.md;
  const height = Math.min(
    (width * shape.height) / shape.width,
    window.height * mostOfWindow,
  );
  return <View style={{ height }}>{children}</View>;
};
