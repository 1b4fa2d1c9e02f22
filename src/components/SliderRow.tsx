import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { touchTarget } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { Row } from './Row';

interface Props {
  label: string;
  range: { min: number; max: number };
  value: number;
  onChange: (value: number) => void;
}

export const SliderRow = ({
  label,
  range: { min, max },
  value,
  onChange,
}: Props): ReactNode => {
  const palette = usePalette();
  const subject = label.toLowerCase();
  return (
    <View>
      <Row style={styles.caption}>
        <Label>{label}</Label>
        <Label strong tone="accent">
          {value}
        </Label>
      </Row>
      <Row>
        <IconButton
          repeatable
          icon="remove-circle-outline"
          label={`Lower ${subject}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.accent}
          style={styles.slider}
        />
        <IconButton
          repeatable
          icon="add-circle-outline"
          label={`Raise ${subject}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between' },
  slider: { flex: 1, height: touchTarget },
});
