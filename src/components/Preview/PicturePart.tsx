import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { partOf, placePicture, wholePicture } from '@/engine/crop/rects';
import type { Rect } from '@/engine/picture';

interface Props extends Omit<ImageProps, 'style'> {
  /** The part that fills the parent. What lies outside the picture stays clear. */
  region: Rect;
  /** The part that is drawn, where that is less. */
  shown?: Rect;
}

const inPercent = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: 'absolute',
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});

export const PicturePart = ({
  region,
  shown = region,
  ...image
}: Props): ReactNode => {
  const drawn = partOf(placePicture(region, wholePicture), shown);
  return (
    <View style={[inPercent(drawn), styles.clip]}>
      <View style={inPercent(placePicture(shown, wholePicture))}>
        <Image
          contentFit="fill"
          draggable={false}
          style={StyleSheet.absoluteFill}
          {...image}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
