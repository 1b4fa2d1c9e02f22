import type { ReactNode } from 'react';
import { changeFields } from '@/atoms/changeSettings';
import { outputOf } from '@/engine/model/outputs';
import type { ChosenSettings } from '@/engine/model/settings';
import { SwitchRow } from '../../SwitchRow';
import { FormSwitch } from '../formParts';
import { useSettingsForm } from '../useSettingsForm';

const privacyHint = (settings: ChosenSettings): string => {
  const { privacy } = settings;
  if (privacy === 'off') {
    return outputOf(settings).paged
      ? 'Off, but a PDF never carries location, camera or date.'
      : 'Off: location, camera and date stay in each photo.';
  }
  const date = privacy === 'full' ? 'date, ' : '';
  return `Removes location, camera, ${date}author and hidden extras, then checks each file.`;
};

export const PrivacyChoices = (): ReactNode => {
  const { draft, settings } = useSettingsForm();
  const { privacy } = settings;
  const cleaning = draft.action === 'clean';
  // A PDF's pages hold no date, and most have to be encoded again.
  const asImages = !outputOf(settings).paged;
  return (
    <>
      <SwitchRow
        label="Privacy mode"
        hint={`${cleaning ? 'Always on here. ' : ''}${privacyHint(settings)}`}
        value={privacy !== 'off'}
        onChange={
          cleaning
            ? undefined
            : (on) => changeFields({ privacy: on ? 'full' : 'off' })
        }
      />
      {privacy !== 'off' && asImages && (
        <SwitchRow
          label="Keep the date taken"
          hint="Keeps photos in order in your albums. The date and time stay in the file."
          value={privacy === 'keepDate'}
          onChange={(on) => changeFields({ privacy: on ? 'keepDate' : 'full' })}
        />
      )}
      {cleaning && asImages && (
        <FormSwitch
          name="keepPixels"
          label="Keep exact pixels"
          hint="Leaves the picture data as it is, rather than encoding it again."
        />
      )}
    </>
  );
};
