import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants';
import { useChoiceLook } from '@/hooks/useChoiceLook';
import { usePalette } from '@/hooks/usePalette';
import { Label } from './Label';
import { Radio } from './Radio';
import { Row } from './Row';

export interface SegmentsProps<Value> {
  label: string;
  /** `spoken` is the full name, where the label is short for it. */
  options: readonly (readonly [value: Value, label: string, spoken?: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three choices in one piece, which switch what stands beside or below them. */
export const Segments = <Value,>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode => {
  const palette = usePalette();
  const lookOf = useChoiceLook();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.mutedTint }]}
    >
      {options.map(([option, name, spoken]) => {
        const chosen = option === value;
        return (
          <Radio
            key={name}
            chosen={chosen}
            aria-label={spoken}
            onPress={() => !chosen && onChange(option)}
            style={[styles.segment, chosen && lookOf(true)]}
          >
            <Label strong small tone={chosen ? 'accent' : 'muted'}>
              {name}
            </Label>
          </Radio>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', gap: 0, borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm + 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
});
