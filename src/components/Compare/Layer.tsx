import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OutputFile } from '@/engine/model/outputFile';
import { useFileLink } from '@/hooks/useFileLink';
import { EmptyState } from '../EmptyState';

// Android refuses to draw a bitmap of more than 100 MB.
const mostPixelsToZoom = 24_000_000;

interface Props {
  name: string;
  file: Pick<OutputFile, 'uri' | 'width' | 'height'>;
  shown: boolean;
}

export const Layer = ({ name, file, shown }: Props): ReactNode => {
  const uri = useFileLink(file.uri);
  const pixels = (file.width ?? 0) * (file.height ?? 0);
  return (
    <View
      aria-hidden={!shown}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {uri === null ? (
        <EmptyState
          icon="image-outline"
          message="The system removed this copy to free space."
        />
      ) : (
        <Image
          accessibilityLabel={name}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          draggable={false}
          allowDownscaling={pixels > mostPixelsToZoom}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
