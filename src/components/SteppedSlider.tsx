import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { touchTarget } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface SteppedSliderProps {
  label: string;
  range: { min: number; max: number };
  value: number;
  onChange: (value: number) => void;
}

/** A slider between buttons that move it by one. */
export const SteppedSlider = ({
  label,
  range: { min, max },
  value,
  onChange,
}: SteppedSliderProps): ReactNode => {
  const palette = usePalette();
  const subject = label.toLowerCase();
  return (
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
  );
};

const styles = StyleSheet.create({ slider: { flex: 1, height: touchTarget } });
