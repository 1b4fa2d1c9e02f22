import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { outputFormat } from '@/engine/compress/plan';
import { itemLabel } from '@/engine/model/lookups';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { SettingsFields } from '@/engine/model/settingsForm';
import { listOf } from '@/helpers/words';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useFields } from './formParts';

interface Props {
  items: SourceImage[];
  cleaning: boolean;
}

/** What these settings would cost these photos, said before Process. */
export const SourceWarnings = ({ items, cleaning }: Props): ReactNode => {
  const { setValue } = useFormContext<SettingsFields>();
  const fields = useFields();
  const named = (applies: (item: SourceImage) => boolean): string =>
    listOf(items.filter(applies).map(itemLabel));

  const pngs = named((item) => outputFormat(item, fields) === 'png');
  const whitened = named(
    (item) => item.transparent && outputFormat(item, fields) === 'jpeg',
  );
  const animated = named(({ facts }) => facts.animated);
  const heic = named(({ facts }) => facts.format === 'heic');
  return (
    <>
      {pngs !== '' && !cleaning && (
        <Notice
          tone="accent"
          message={`PNG has no quality setting, so ${pngs} can only shrink in dimensions. Convert for a smaller file?`}
        >
          <Button
            kind="quiet"
            label="Use JPEG"
            onPress={() => setValue('format', 'jpeg')}
          />
          <Button
            kind="quiet"
            label="Use WebP"
            onPress={() => setValue('format', 'webp')}
          />
        </Notice>
      )}
      {whitened !== '' && (
        <Notice
          tone="warning"
          message={`JPEG has no transparency, so ${whitened} will get a white background.`}
        />
      )}
      {animated !== '' && (!cleaning || fields.output === 'pdf') && (
        <Notice
          tone="warning"
          message={`Compressing keeps only the first frame of ${animated}. Clean only keeps the animation.`}
        />
      )}
      {heic !== '' && fields.keepPixels && (
        <Notice
          tone="warning"
          message={`HEIC is saved as JPEG, so ${heic} cannot keep exact pixels.`}
        />
      )}
    </>
  );
};
