import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect, Size } from '@/engine/picture';
import { PicturePart } from '../Preview/PicturePart';
import type { Preview } from '../Preview/usePreview';
import { Waiting } from '../Preview/Waiting';
import { TransparencyBacking } from '../TransparencyBacking';
import type { Detail } from './fullDetail';

export interface LayerProps {
  name: string;
  shown: boolean;
  /** The size on screen, which `region` of the picture fills. */
  box: Size;
  region: Rect;
  transparent: boolean;
}

interface Props extends LayerProps, Preview {
  detail?: Detail;
}

export const Layer = ({
  name,
  shown,
  box,
  region,
  transparent,
  uri,
  error,
  detail = { allowDownscaling: false },
}: Props): ReactNode => (
  <View
    aria-hidden={!shown}
    style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
  >
    {uri ? (
      <View style={styles.centred}>
        <View testID={name} style={[styles.box, box]}>
          {transparent && <TransparencyBacking />}
          <PicturePart
            accessibilityLabel={name}
            source={uri}
            cachePolicy="none"
            region={region}
            {...detail}
          />
        </View>
      </View>
    ) : (
      <Waiting error={error} />
    )}
  </View>
);

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // What a region takes in beyond the picture is white in the result.
  box: { overflow: 'hidden', backgroundColor: 'white' },
});
