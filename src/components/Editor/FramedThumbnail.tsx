import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cropRulesOf } from '@/engine/crop/editRules';
import { useFileLink } from '@/hooks/useFileLink';
import { usePalette } from '@/hooks/usePalette';
import { PicturePart } from '../Preview/PicturePart';
import { TransparencyBacking } from '../TransparencyBacking';
import type { Framed } from './useFraming';

const most = { width: 112, height: 80 };

// The selection's own thumbnail, so that opening the settings decodes nothing.
const Picture = ({
  item,
  settings,
  size,
  region,
  shown,
}: Framed): ReactNode => {
  const palette = usePalette();
  const uri = useFileLink(item.thumbnail);
  const scale = Math.min(most.width / size.width, most.height / size.height);
  const onWhite = settings.format === 'jpeg' || cropRulesOf(settings).ground;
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
      <PicturePart
        accessibilityLabel=""
        source={uri}
        cachePolicy="memory"
        {...{ region, shown }}
      />
    </View>
  );
};

/** Keeps its height while the framing is worked out, so that the form stays still. */
export const FramedThumbnail = ({ framed }: { framed?: Framed }): ReactNode => (
  <View aria-hidden style={styles.place}>
    {framed && <Picture {...framed} />}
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
