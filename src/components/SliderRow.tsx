import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './Label';
import { Row } from './Row';
import { SteppedSlider } from './SteppedSlider';
import type { SteppedSliderProps } from './SteppedSlider';

export const SliderRow = (props: SteppedSliderProps): ReactNode => (
  <View>
    <Row style={styles.caption}>
      <Label>{props.label}</Label>
      <Label strong tone="accent">
        {props.value}
      </Label>
    </Row>
    <SteppedSlider {...props} />
  </View>
);

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between' },
});
