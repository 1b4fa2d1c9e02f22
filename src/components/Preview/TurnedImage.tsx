import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { turnSize } from '@/engine/crop/editRules';
import type { Rotation, Size } from '@/engine/picture';

interface Props {
  uri: string | undefined;
  label: string;
  rotation: Rotation;
  /** The parent's, which the picture fills once it is turned. */
  size: Size;
  /** Keeps all of the file's pixels, for a picture that is zoomed. */
  fullDetail?: boolean;
}

export const TurnedImage = ({
  uri,
  label,
  rotation,
  size,
  fullDetail,
}: Props): ReactNode => (
  <View style={[StyleSheet.absoluteFill, styles.centred]}>
    <Image
      source={uri}
      accessible
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit="fill"
      draggable={false}
      allowDownscaling={!fullDetail}
      style={[
        turnSize(size, rotation),
        { transform: [{ rotate: `${rotation}deg` }] },
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
