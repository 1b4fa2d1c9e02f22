import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Label } from './Label';
import { Row } from './Row';
import { Tappable } from './Tappable';

export interface PillGroupProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

export const PillGroup = <Value,>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>): ReactNode => {
  const palette = usePalette();
  const chosenLook = {
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
    boxShadow: `inset 0 0 0 1px ${palette.accent}`,
  };
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(([option, name]) => {
        const chosen = option === value;
        return (
          <Tappable
            key={name}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              void selectionAsync();
              onChange(option);
            }}
            style={[
              styles.pill,
              chosen ? chosenLook : { borderColor: palette.outline },
            ]}
          >
            <Label strong small tone={chosen ? 'accent' : 'text'}>
              {name}
            </Label>
          </Tappable>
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
});
