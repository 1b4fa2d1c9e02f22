import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '@/engine/picture';

export interface SmallPictureProps {
  /** Without one, the last picture stays. */
  uri?: string;
  /** In points. */
  size: Size;
}

/** Fills its parent with a full-size file, holding only the pixels that show. */
export const SmallPicture = ({ uri }: SmallPictureProps): ReactNode => {
  const [source, setSource] = useState(uri);
  if (uri !== undefined && uri !== source) setSource(uri);
  return (
    <Image
      accessibilityLabel=""
      source={source}
      cachePolicy="memory"
      enforceEarlyResizing
      style={StyleSheet.absoluteFill}
    />
  );
};
