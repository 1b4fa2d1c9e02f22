import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeFields } from '@/atoms/changeSettings';
import { space } from '@/constants';
import type { TypedField } from '@/engine/model/settingsFields';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { FormNumber } from './FormNumber';

const inMegabytes = ' MB';
const hasUnit = (text: string): boolean => /\p{L}/u.test(text);

interface Props {
  name: TypedField;
  label: string;
  placeholder: string;
  text: string;
  /** A number pad has no letters, so a tap on the unit switches between KB and MB. */
  switchable?: boolean;
}

/** A file size, with its unit beside the number unless one was typed. */
export const SizeField = ({
  name,
  text,
  switchable = false,
  ...props
}: Props): ReactNode => {
  const inMb = switchable && text.endsWith(inMegabytes);
  const number = inMb ? text.slice(0, -inMegabytes.length) : text;
  const [unit, other] = inMb ? ['MB', 'KB'] : ['KB', 'MB'];
  const set = (typed: string, asMb: boolean): void =>
    changeFields({
      [name]: asMb && typed && !hasUnit(typed) ? typed + inMegabytes : typed,
    });
  const unitMark = switchable ? (
    <Tappable
      repeatable
      aria-label={`${unit}, switch to ${other}`}
      onPress={() => set(number, !inMb)}
      style={styles.unit}
    >
      <Label small strong tone="accent" style={styles.link}>
        {unit}
      </Label>
    </Tappable>
  ) : (
    <View style={[styles.unit, styles.fixed]}>
      <Label small tone="muted">
        {unit}
      </Label>
    </View>
  );
  return (
    <FormNumber
      name={name}
      inputMode="decimal"
      value={number}
      onChangeText={(typed) => set(typed, inMb)}
      trailing={number !== '' && !hasUnit(number) && unitMark}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  unit: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: space.sm,
    paddingBottom: 6,
  },
  fixed: { pointerEvents: 'none' },
  link: { textDecorationLine: 'underline' },
});
