import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { FieldPathByValue } from 'react-hook-form';
import type { SettingsFields } from '@/engine/model/settingsForm';
import { Field } from '../Field';
import { PillGroup } from '../PillGroup';
import type { PillGroupProps } from '../PillGroup';
import { SwitchRow } from '../SwitchRow';

export const useFields = (): SettingsFields => useWatch() as SettingsFields;

export const FormPills = <Name extends keyof SettingsFields>({
  name,
  onChange,
  ...props
}: Pick<PillGroupProps<SettingsFields[Name]>, 'label' | 'options'> & {
  name: Name;
  onChange?: (value: SettingsFields[Name]) => void;
}): ReactNode => {
  const { field } = useController({ name });
  const { clearErrors } = useFormContext();
  return (
    <PillGroup
      {...props}
      value={field.value as SettingsFields[Name]}
      onChange={(value) => {
        field.onChange(value);
        // A choice can change another field's range, or hide it.
        clearErrors();
        onChange?.(value);
      }}
    />
  );
};

export const FormSwitch = ({
  name,
  ...props
}: {
  name: FieldPathByValue<SettingsFields, boolean>;
  label: string;
  hint: string;
}): ReactNode => {
  const { field } = useController<SettingsFields, typeof name>({ name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
};

export const FormNumber = ({
  name,
  label,
}: {
  name: 'targetKB' | 'longestPx' | 'width' | 'height' | 'marginMm';
  label: string;
}): ReactNode => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<SettingsFields, typeof name>({ name });
  return (
    <Field
      ref={ref}
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
};
