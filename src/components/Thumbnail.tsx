import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { radius } from '@/constants';
import type { OutputFile } from '@/engine/model/outputFile';
import type { SourceItem } from '@/engine/model/sourceItem';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { TransparencyBacking } from './TransparencyBacking';

const StoredImage = ({
  path,
  transparent,
  whole,
}: {
  path: string;
  transparent: boolean;
  /** A full-size file, which iOS would otherwise decode whole. */
  whole?: boolean;
}): ReactNode => {
  const uri = useFileLink(path);
  if (uri === null) return <Icon name="image-outline" tone="outline" />;
  return (
    <>
      {transparent && <TransparencyBacking />}
      <Image
        accessibilityLabel=""
        source={uri}
        recyclingKey={path}
        cachePolicy="memory"
        enforceEarlyResizing={whole}
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
};

interface Props {
  item: SourceItem | undefined;
  width: DimensionValue;
}

/** A source, cut to a square. */
export const Thumbnail = ({ item, width }: Props): ReactNode => {
  const palette = usePalette();
  const backgroundColor = item?.facts ? palette.mutedTint : palette.dangerTint;
  return (
    <View
      aria-hidden
      style={[styles.frame, styles.square, { width, backgroundColor }]}
    >
      {item?.facts ? (
        <StoredImage path={item.thumbnail} transparent={item.transparent} />
      ) : (
        <Icon name="alert-circle-outline" size={28} tone="danger" />
      )}
    </View>
  );
};

/** A result as it will be saved: uncut, with a border that shows where white ends. */
export const ResultThumbnail = ({
  image: { uri, mime, width, height },
  side,
}: {
  image: OutputFile;
  side: number;
}): ReactNode => {
  const palette = usePalette();
  const ratio = (width ?? 1) / (height ?? 1);
  const look = {
    width: side * Math.min(1, ratio),
    height: side / Math.max(1, ratio),
    borderColor: palette.outline,
  };
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      <View
        testID="result-picture"
        style={[styles.frame, styles.outlined, look]}
      >
        <StoredImage whole path={uri} transparent={mime !== 'image/jpeg'} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  square: { aspectRatio: 1, borderRadius: radius.md },
  outlined: { minWidth: 4, minHeight: 4, borderWidth: 1, borderRadius: 2 },
});
