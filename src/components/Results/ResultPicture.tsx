import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeOf } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import { usePalette } from '@/hooks/usePalette';
import { Fitted } from '../Fitted';
import { StoredPicture } from './StoredPicture';

/** A result as it will be saved: uncut, with a line that shows where white ends. */
export const ResultPicture = ({ image }: { image: OutputFile }): ReactNode => {
  const outlineColor = usePalette().outline;
  return (
    <Fitted shape={sizeOf(image)}>
      {(size) => (
        <View
          aria-hidden
          testID="result-picture"
          style={[styles.picture, size, { outlineColor }]}
        >
          <StoredPicture
            // A recycled row must not show its last picture.
            key={image.uri}
            path={image.uri}
            size={size}
            mayBeTransparent={image.mime !== 'image/jpeg'}
          />
        </View>
      )}
    </Fitted>
  );
};

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
});
