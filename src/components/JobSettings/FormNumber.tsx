import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { TypedField } from '@/engine/model/settingsFields';
import { Field } from '../Field';
import type { FieldProps } from '../Field';
import { useJobSettings } from './useSettingsForm';

interface Props extends Pick<
  FieldProps,
  'label' | 'placeholder' | 'inputMode' | 'onChangeText'
> {
  name: TypedField;
  onLeave?: () => void;
}

export const FormNumber = ({ name, onLeave, ...props }: Props): ReactNode => {
  const { form, fields, change, checkTyped } = useJobSettings();
  const {
    field: { ref },
    fieldState: { error },
  } = useController({ name, control: form.control });

  return (
    <Field
      ref={ref}
      inputMode="numeric"
      selectTextOnFocus

      value={fields[name]}
      onChangeText={(text) => change({ [name]: text })}
      onBlur={() => {
        onLeave?.();
        checkTyped();
      }}
      error={error?.message}
      {...props}
    />
  );
};
