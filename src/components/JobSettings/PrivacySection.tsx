import type { ReactNode } from 'react';
import type { ChosenSettings } from '@/engine/model/settings';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { FormSwitch } from './formParts';
import { useJobSettings } from './useSettingsForm';

const privacyHint = ({ privacy, output }: ChosenSettings): string => {
  if (privacy === 'off') {
    return output === 'pdf'
      ? 'Off, but a PDF never carries location, camera or date.'
      : 'Off: location, camera and date stay in each photo.';
  }
  const date = privacy === 'full' ? 'date, ' : '';
  return `Removes location, camera, ${date}author and hidden extras, then checks each file.`;
};

export const PrivacySection = (): ReactNode => {
  const { draft, settings, change } = useJobSettings();
  const { privacy, output } = settings;
  const cleaning = draft.action === 'clean';
  // A PDF's pages hold no date, and most have to be encoded again.
  const asImages = output !== 'pdf';
  return (
    <Section title="Privacy">
      <SwitchRow
        label="Privacy mode"
        hint={`${cleaning ? 'Always on here. ' : ''}${privacyHint(settings)}`}
        value={privacy !== 'off'}
        onChange={
          cleaning
            ? undefined
            : (on) => change({ privacy: on ? 'full' : 'off' })
        }
      />
      {privacy !== 'off' && asImages && (
        <SwitchRow
          label="Keep the date taken"
          hint="Keeps photos in order in your albums. The date and time stay in the file and its name."
          value={privacy === 'keepDate'}
          onChange={(on) => change({ privacy: on ? 'keepDate' : 'full' })}
        />
      )}
      {cleaning && asImages && (
        <FormSwitch
          name="keepPixels"
          label="Keep exact pixels"
          hint="Leaves the picture data as it is, rather than encoding it again."
        />
      )}
    </Section>
  );
};
