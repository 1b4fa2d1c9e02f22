import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OutputFile } from '@/engine/model/outputFile';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from '../Icon';
import { TransparencyBacking } from '../TransparencyBacking';
import { SmallPicture } from './SmallPicture';

interface Props {
  image: OutputFile;
  side: number;
}

/** A result as it will be saved: uncut, with a border that shows where white ends. */
export const ResultThumbnail = ({ image, side }: Props): ReactNode => {
  const palette = usePalette();
  const uri = useFileLink(image.uri);
  const ratio = (image.width ?? 1) / (image.height ?? 1);
  const size = {
    width: side * Math.min(1, ratio),
    height: side / Math.max(1, ratio),
  };
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      <View
        testID="result-picture"
        style={[
          styles.frame,
          styles.outlined,
          size,
          { borderColor: palette.outline },
        ]}
      >
        {uri === null && <Icon name="image-outline" tone="outline" />}
        {uri && image.mime !== 'image/jpeg' && <TransparencyBacking />}
        {uri && <SmallPicture uri={uri} size={size} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outlined: { minWidth: 4, minHeight: 4, borderWidth: 1, borderRadius: 2 },
});
