import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cropRulesOf } from '@/engine/crop/editRules';
import { partOf, placePicture, wholePicture } from '@/engine/crop/rects';
import { croppedFurther } from '@/engine/raster/croppedFurther';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { PicturePart } from '../Preview/PicturePart';
import { usePreview } from '../Preview/usePreview';
import { TransparencyBacking } from '../TransparencyBacking';
import type { Framed } from './useFraming';

const most = { width: 112, height: 80 };
const signatureSide = 800;

// The selection's own thumbnail, so that opening the settings decodes nothing.
const Photo = ({ item, region, shown }: Framed): ReactNode => (
  <PicturePart
    accessibilityLabel=""
    source={useFileLink(item.thumbnail)}
    cachePolicy="memory"
    {...{ region, shown }}
  />
);

// Its ink is a few pixels in the thumbnail, and its paper not yet white.
const Signature = ({ item, settings, region, shown }: Framed): ReactNode => (
  <PicturePart
    accessibilityLabel=""
    source={
      usePreview(croppedFurther(item, shown), signatureSide, settings.paper).uri
    }
    cachePolicy="none"
    region={partOf(placePicture(shown, wholePicture), region)}
  />
);

const Frame = (framed: Framed): ReactNode => {
  const palette = usePalette();
  const { item, settings, size } = framed;
  const { ground, subject } = cropRulesOf(settings);
  const scale = Math.min(most.width / size.width, most.height / size.height);
  const onWhite = settings.format === 'jpeg' || ground;
  return (
    <View
      style={[
        styles.picture,
        {
          width: Math.max(2, size.width * scale),
          height: Math.max(2, size.height * scale),
          outlineColor: palette.outline,
        },
      ]}
    >
      {item.transparent && !onWhite && <TransparencyBacking />}
      {subject === 'signature' ? (
        <Signature {...framed} />
      ) : (
        <Photo {...framed} />
      )}
    </View>
  );
};

/** Keeps its height while the framing is worked out, so that the form stays still. */
export const FramedThumbnail = ({ framed }: { framed?: Framed }): ReactNode => (
  <View aria-hidden style={styles.place}>
    {framed && <Frame {...framed} />}
  </View>
);

const styles = StyleSheet.create({
  place: { height: most.height, justifyContent: 'center' },
  picture: {
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: 'white',
    outlineWidth: StyleSheet.hairlineWidth,
    outlineStyle: 'solid',
  },
});
