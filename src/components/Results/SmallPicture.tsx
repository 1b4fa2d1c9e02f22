import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '@/engine/picture';

export interface SmallPictureProps {
  uri: string;
  /** In points. */
  size: Size;
}

/** Fills its parent with a full-size file, holding only the pixels that show. */
export const SmallPicture = ({ uri }: SmallPictureProps): ReactNode => (
  <Image
    accessibilityLabel=""
    source={uri}
    recyclingKey={uri}
    cachePolicy="memory"
    enforceEarlyResizing
    style={StyleSheet.absoluteFill}
  />
);
