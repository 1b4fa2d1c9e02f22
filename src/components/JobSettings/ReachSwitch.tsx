import type { ReactNode } from 'react';
import { changeView } from '@/atoms/settingsForm';
import { pictureCount } from '@/engine/model/defaultFields';
import { hasOwnFields } from '@/engine/model/ownFields';
import { Segments } from '../Segments';
import { pictureNoun } from './settingsWords';
import { useSettingsForm } from './useSettingsForm';

/** Whether the controls below it set the whole job or the shown picture alone. */
export const ReachSwitch = (): ReactNode => {
  const { draft, job, shownId, ownerId } = useSettingsForm();
  if (!shownId) return null;
  const isOwn = ownerId !== null || hasOwnFields(draft, shownId);
  if (pictureCount(draft) === 1 && !isOwn) return null;
  const noun = pictureNoun(job.settings);
  return (
    <Segments
      label="Settings for"
      options={[
        [false, `All ${noun}s`],
        [true, `Only this ${noun}`],
      ]}
      value={ownerId !== null}
      onChange={(alone) => changeView({ reach: alone ? 'picture' : 'job' })}
    />
  );
};
