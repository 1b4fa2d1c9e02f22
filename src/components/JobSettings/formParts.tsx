import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import type { SettingsFields } from '@/engine/model/settingsFields';
import { Label } from '../Label';
import { PillGroup } from '../PillGroup';
import type { PillGroupProps } from '../PillGroup';
import { SwitchRow } from '../SwitchRow';
import { useJobSettings } from './useSettingsForm';

export const Hint = ({ children }: { children: ReactNode }): ReactNode => (
  <Label small tone="muted">
    {children}
  </Label>
);

export const FormPills = <Name extends keyof SettingsFields>({
  name,
  onChange,
  ...props
}: Pick<PillGroupProps<SettingsFields[Name]>, 'label' | 'options' | 'fill'> & {
  name: Name;
  /** In place of setting this field alone. */
  onChange?: (value: SettingsFields[Name]) => void;
}): ReactNode => {
  const { fields, change } = useJobSettings();
  return (
    <PillGroup
      fill
      {...props}
      value={fields[name]}
      onChange={(value) => {
        if (value === fields[name]) return;
        if (onChange) onChange(value);
        else change({ [name]: value });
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
  const { fields, change } = useJobSettings();
  return (
    <SwitchRow
      {...props}
      value={fields[name]}
      onChange={(value) => change({ [name]: value })}
    />
  );
};
