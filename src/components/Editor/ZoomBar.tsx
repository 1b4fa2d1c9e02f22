import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Row } from '../Row';
import type { ZoomSteps } from './zoomSteps';

interface Props extends ZoomSteps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  title: string;
  hint: string;
  warns?: boolean;
}

export const ZoomBar = ({
  zoomIn,
  zoomOut,
  canZoomIn,
  canZoomOut,
  title,
  hint,
  warns,
}: Props): ReactNode => (
  <Row style={styles.bar}>
    <IconButton
      repeatable
      icon="remove-circle-outline"
      label={zoomOut.label}
      disabled={!canZoomOut}
      onPress={zoomOut.take}
    />
    <View aria-live="polite" style={styles.caption}>
      <Label small strong maxFontSizeMultiplier={1.4} style={styles.centred}>
        {title}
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
      disabled={!canZoomIn}
      onPress={zoomIn.take}
    />
  </Row>
);

const styles = StyleSheet.create({
  bar: { gap: 0, padding: space.sm },
  caption: { flex: 1 },
  centred: { textAlign: 'center' },
});
