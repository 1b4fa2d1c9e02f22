import type { ReactNode } from 'react';
import { changeFields } from '@/atoms/changeSettings';
import { device } from '@/device';
import { itemLabel } from '@/engine/model/lookups';
import { listOf } from '@/helpers/words';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { formatNames } from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';

export const ConvertOffer = (): ReactNode => {
  const { job, fields, ownerId } = useSettingsForm();
  const pngs = listOf(
    job.items
      .filter(({ id }) => !ownerId || id === ownerId)
      .filter(({ facts }) => facts.format === 'png')
      .map(itemLabel),
  );
  if (pngs === '') return null;
  const answer = (
    label: string,
    convertPng: typeof fields.convertPng,
  ): ReactNode => (
    <Button
      kind="quiet"
      label={label}
      onPress={() => changeFields({ convertPng })}
    />
  );
  return fields.convertPng ? (
    <Notice
      tone="accent"
      message={`${pngs} will become ${formatNames[fields.convertPng]} if that is smaller. Other formats are kept.`}
    >
      {answer('Keep PNG', null)}
    </Notice>
  ) : (
    <Notice
      tone="accent"
      message={`PNG has no quality setting, so ${pngs} can only lose colours or pixels. Convert for a smaller file?`}
    >
      {answer('Use JPEG', 'jpeg')}
      {device.codec.encodesWebp && answer('Use WebP', 'webp')}
    </Notice>
  );
};
