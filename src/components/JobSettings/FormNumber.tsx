import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { changeFields } from '@/atoms/changeSettings';
import { changeView, settingsViewAtom } from '@/atoms/settingsForm';
import type { TypedField } from '@/engine/model/settingsFields';
import { Field, FieldError } from '../Field';
import type { FieldProps } from '../Field';
import { sheetOf } from './checkNumbers';
import { useSettingsForm, useShownProblem } from './useSettingsForm';

interface Props extends Omit<FieldProps, 'onBlur'> {
  name: TypedField;
  onLeave?: () => void;
}

export const FormNumber = ({
  name,
  onChangeText = (text) => changeFields({ [name]: text }),
  onLeave,
  ...props
}: Props): ReactNode => {
  const { fields, problems } = useSettingsForm();
  const problemOf = useShownProblem();
  const { refused } = useAtomValue(settingsViewAtom);
  const input = useRef<TextInput>(null);
  const refusal = refused?.field === name && problems.has(name) && refused;
  useEffect(() => {
    if (refusal) input.current?.focus();
  }, [refusal]);

  return (
    <Field
      ref={input}
      inSheet={name in sheetOf}
      inputMode="numeric"
      selectTextOnFocus
      value={fields[name]}
      invalid={problemOf(name) !== undefined}
      onChangeText={(text) => {
        changeView({ typing: true, refused: null });
        onChangeText(text);
      }}
      onBlur={() => {
        onLeave?.();
        changeView({ typing: false });
      }}
      {...props}
    />
  );
};

/** Stands under a line of fields, and says what is wrong with the first of them. */
export const NumberProblem = ({ of }: { of: TypedField[] }): ReactNode => {
  const message = of.map(useShownProblem()).find(Boolean);
  return message && <FieldError message={message} />;
};
