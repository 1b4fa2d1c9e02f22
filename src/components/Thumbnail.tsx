import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { radius } from '@/constants';
import type { SourceItem } from '@/engine/model/sourceItem';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { TransparencyBacking } from './TransparencyBacking';

const StoredImage = ({
  path,
  transparent,
}: {
  path: string;
  transparent: boolean;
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

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  square: { aspectRatio: 1, borderRadius: radius.md },
});
