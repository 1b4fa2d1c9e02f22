import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { radius } from '@/constants';
import type { SourceItem } from '@/engine/model/sourceItem';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';

const StoredImage = ({ path }: { path: string }): ReactNode => {
  const uri = useFileLink(path);
  if (uri === null) return <Icon name="image-outline" tone="outline" />;
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      recyclingKey={path}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
};

interface Props {
  item: SourceItem | undefined;
  width: DimensionValue;
}

export const Thumbnail = ({ item, width }: Props): ReactNode => {
  const palette = usePalette();
  const backgroundColor = item?.facts ? palette.mutedTint : palette.dangerTint;
  return (
    <View aria-hidden style={[styles.frame, { width, backgroundColor }]}>
      {item?.facts ? (
        <StoredImage path={item.thumbnail} />
      ) : (
        <Icon name="alert-circle-outline" size={28} tone="danger" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
