import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wholePicture } from '@/engine/crop/rects';
import type { OutputFile } from '@/engine/model/outputFile';
import type { SourceImage } from '@/engine/model/sourceItem';
import { longestSide, type Size } from '@/engine/picture';
import { showsAsStored } from '@/engine/previews/showsAsStored';
import { usePalette } from '@/hooks/usePalette';
import { RenderedLayer } from './RenderedLayer';
import { StoredLayer } from './StoredLayer';

interface Props {
  item: SourceImage;
  image: OutputFile;
  after: boolean;
}

const goneWords = {
  photo:
    'The app’s copy of this photo was removed to free space. Your original is untouched.',
  scan: 'The system removed this scan’s original to free space.',
  result: 'The system removed this result to free space.',
};

/** Both pictures share one box and one zoom, so switching shows the same spot in each. */
export const Versions = ({ item, image, after }: Props): ReactNode => {
  const palette = usePalette();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const result = { width: image.width ?? 1, height: image.height ?? 1 };
  const scale = Math.min(
    area.width / result.width,
    area.height / result.height,
  );
  const box = { width: result.width * scale, height: result.height * scale };
  const region = image.region ?? wholePicture;
  // A result that reaches past its source was laid on white.
  const transparent = item.transparent && longestSide(region) <= 1;
  const before = { name: 'Before', shown: !after, box, region, transparent };

  return (
    <View
      style={[styles.stage, { backgroundColor: palette.surface }]}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <Zoomable isDoubleTapEnabled doubleTapScale={4} maxScale={12}>
        {showsAsStored(item) || item.gone ? (
          <StoredLayer
            {...before}
            file={item}
            whenGone={goneWords[item.kind]}
          />
        ) : (
          <RenderedLayer {...before} item={item} />
        )}
        <StoredLayer
          name="After"
          shown={after}
          {...{ box, transparent }}
          region={wholePicture}
          file={{ ...image, ...result }}
          whenGone={goneWords.result}
        />
      </Zoomable>
    </View>
  );
};

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
