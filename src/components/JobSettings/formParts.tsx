import type { ReactNode } from 'react';
import { changeFields } from '@/atoms/changeSettings';
import type { SettingsFields } from '@/engine/model/settingsFields';
import { Label } from '../Label';
import { PillGroup } from '../PillGroup';
import type { PillGroupProps } from '../PillGroup';
import { SwitchRow } from '../SwitchRow';
import { useSettingsForm } from './useSettingsForm';

export const Hint = ({ children }: { children: ReactNode }): ReactNode => (
  <Label small tone="muted">
    {children}
  </Label>
);

export const FormPills = <Name extends keyof SettingsFields>({
  name,
  onChange = (value) => changeFields({ [name]: value }),
  ...props
}: Pick<PillGroupProps<SettingsFields[Name]>, 'label' | 'options'> & {
  name: Name;
  /** In place of setting this field alone. */
  onChange?: (value: SettingsFields[Name]) => void;
}): ReactNode => {
  const current = useSettingsForm().fields[name];
  return (
    <PillGroup
      fill
      {...props}
      value={current}
      onChange={(value) => value !== current && onChange(value)}
    />
  );
};

export const FormSwitch = ({
  name,
  ...props
}: {
  name: 'lockRatio' | 'enhance' | 'keepPixels';
  label: string;
  hint: string;
}): ReactNode => (
  <SwitchRow
    {...props}
    value={useSettingsForm().fields[name]}
    onChange={(value) => changeFields({ [name]: value })}
  />
);
