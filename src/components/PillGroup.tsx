import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants';
import { useChoiceLook } from '@/hooks/useChoiceLook';
import { Label } from './Label';
import { Radio } from './Radio';
import { Row } from './Row';

export interface PillGroupProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value;
  onChange: (value: Value) => void;
  /** The pills share the line's whole width. */
  fill?: boolean;
}

export const PillGroup = <Value,>({
  label,
  options,
  value,
  onChange,
  fill,
}: PillGroupProps<Value>): ReactNode => {
  const lookOf = useChoiceLook();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(([option, name]) => {
        const chosen = option === value;
        return (
          <Radio
            key={name}
            chosen={chosen}
            onPress={() => onChange(option)}
            style={[styles.pill, fill && styles.filling, lookOf(chosen)]}
          >
            <Label strong small tone={chosen ? 'accent' : 'text'}>
              {name}
            </Label>
          </Radio>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md - 2,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  filling: { flexGrow: 1, paddingHorizontal: space.sm },
});
