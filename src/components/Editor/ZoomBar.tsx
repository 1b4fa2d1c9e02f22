import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { smallestSide } from '@/engine/crop/adjustCrop';
import { cropRulesOf } from '@/engine/crop/editRules';
import type { Rect, Size } from '@/engine/picture';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Row } from '../Row';
import { captionOf } from './cropWords';
import type { Framed } from './useFraming';
import type { FrameSteps } from './useSteps';

interface Props {
  framed: Framed;
  picture: Size;
  crop: Rect;
  steps: FrameSteps;
}

export const ZoomBar = ({
  framed: { settings },
  picture,
  crop,
  steps: { zoomIn, zoomOut },
}: Props): ReactNode => {
  const { size, hint, warns } = captionOf(picture, crop, settings);
  const limiting = cropRulesOf(settings).shape
    ? Math.max(crop.width, crop.height)
    : Math.min(crop.width, crop.height);
  return (
    <Row style={styles.bar}>
      <IconButton
        repeatable
        icon="remove-circle-outline"
        label={zoomOut.label}
        disabled={limiting > 0.9999}
        onPress={zoomOut.take}
      />
      <View aria-live="polite" style={styles.caption}>
        <Label small strong maxFontSizeMultiplier={1.4} style={styles.centred}>
          {size}
        </Label>
        <Label
          small
          tone={warns ? 'warning' : 'muted'}
          maxFontSizeMultiplier={1.4}
          style={styles.centred}
        >
          {hint}
        </Label>
      </View>
      <IconButton
        repeatable
        icon="add-circle-outline"
        label={zoomIn.label}
        disabled={limiting < smallestSide * 1.0001}
        onPress={zoomIn.take}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { gap: 0, padding: space.sm },
  caption: { flex: 1 },
  centred: { textAlign: 'center' },
});
