import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { radius } from '@/constants';
import type { SourceImage, SourceItem } from '@/engine/model/sourceItem';
import { longestSide } from '@/engine/picture';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { TransparencyBacking } from './TransparencyBacking';

const WholePicture = ({ item }: { item: SourceImage }): ReactNode => {
  const uri = useFileLink(item.thumbnail);
  if (uri === null) return <Icon name="image-outline" tone="outline" />;
  const share = (side: number): DimensionValue =>
    `${(100 * side) / longestSide(item)}%`;
  return (
    <View style={{ width: share(item.width), height: share(item.height) }}>
      {item.transparent && <TransparencyBacking />}
      <Image
        accessibilityLabel=""
        source={uri}
        recyclingKey={item.thumbnail}
        cachePolicy="memory"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

interface Props {
  item: SourceItem | undefined;
  width: DimensionValue;
}

/** A source as edited, whole, on a square tile. */
export const Thumbnail = ({ item, width }: Props): ReactNode => {
  const palette = usePalette();
  const backgroundColor = item?.facts ? palette.mutedTint : palette.dangerTint;
  return (
    <View aria-hidden style={[styles.square, { width, backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {item?.facts ? (
          <WholePicture item={item} />
        ) : (
          <Icon name="alert-circle-outline" size={28} tone="danger" />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  square: { aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
