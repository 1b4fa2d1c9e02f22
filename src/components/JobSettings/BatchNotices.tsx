import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { changeFields, dropOwnSettings } from '@/atoms/changeSettings';
import { settingsViewAtom } from '@/atoms/settingsForm';
import { plannedFormat } from '@/engine/recipe/formats';
import { itemLabel } from '@/engine/model/lookups';
import { outputOf } from '@/engine/model/outputs';
import { hasOwnFields } from '@/engine/model/ownFields';
import { settingsOf } from '@/engine/model/sourceItem';
import { listOf, shortName } from '@/helpers/words';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { pictureNoun } from './settingsWords';
import { useSettingsForm } from './useSettingsForm';

/** The preview says it only of the picture that it shows. */
const TransparencyWarning = (): ReactNode => {
  const { items, settings } = useSettingsForm().job;
  const names = items
    .filter(({ transparent }) => transparent)
    .filter(
      (item) => plannedFormat(item, settingsOf(settings, item)) === 'jpeg',
    )
    .map((item) => shortName(itemLabel(item)));
  const doubt = settings.convertPng ? ' if it is converted' : '';
  return (
    items.length > 1 &&
    names.length > 0 && (
      <Notice
        tone="warning"
        message={`JPEG has no transparency, so ${listOf(names)} will get a white background${doubt}.`}
      />
    )
  );
};

const OwnSettingsNotice = (): ReactNode => {
  const { draft, job, ownerId } = useSettingsForm();
  const { length } = job.items.filter(({ id }) => hasOwnFields(draft, id));
  if (ownerId || length === 0) return null;
  const noun = pictureNoun(job.settings);
  const who =
    length === 1 ? `1 ${noun} has its` : `${length} ${noun}s have their`;
  return (
    <Notice
      tone="muted"
      message={`${who} own settings.`}
      trailing={
        <Button kind="quiet" label="Make alike" onPress={dropOwnSettings} />
      }
    />
  );
};

/** Smaller copies that replace the originals should keep their place in the albums. */
const KeepDateOffer = (): ReactNode => {
  const { settings } = useSettingsForm();
  const { presetId } = useAtomValue(settingsViewAtom);
  const losesDate = settings.privacy === 'full' && !outputOf(settings).paged;
  if (presetId !== 'storage' || !losesDate) return null;
  return (
    <Notice
      tone="accent"
      message="Keep them in order in your albums?"
      trailing={
        <Button
          kind="quiet"
          label="Keep the date"
          onPress={() => changeFields({ privacy: 'keepDate' }, null)}
        />
      }
    />
  );
};

export const BatchNotices = (): ReactNode => (
  <>
    <OwnSettingsNotice />
    <KeepDateOffer />
    <TransparencyWarning />
  </>
);
