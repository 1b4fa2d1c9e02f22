import type { ReactNode } from 'react';
import { plannedFormat } from '@/engine/recipe/formats';
import { isReadable, itemLabel } from '@/engine/model/lookups';
import { isEdited } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';
import { listOf } from '@/helpers/words';
import { Notice } from '../Notice';
import { useJobSettings } from './useSettingsForm';

/** What these settings would cost these photos, said before Process. */
export const SourceWarnings = (): ReactNode => {
  const { draft, settings } = useJobSettings();
  const { keepPixels, output, paper, convertPng } = settings;
  const warning = (
    applies: (item: SourceImage) => boolean,
    words: (names: string) => string,
  ): ReactNode => {
    const names = draft.items.filter(isReadable).filter(applies).map(itemLabel);
    return (
      names.length > 0 && (
        <Notice tone="warning" message={words(listOf(names))} />
      )
    );
  };
  const keepsFrames = draft.action === 'clean' && output !== 'pdf';
  return (
    <>
      {warning(
        (item) => item.transparent && plannedFormat(item, settings) === 'jpeg',
        (names) =>
          `JPEG has no transparency, so ${names} will get a white background${convertPng ? ' if it is converted' : ''}.`,
      )}
      {warning(
        (item) =>
          item.transparent &&
          paper !== 'original' &&
          plannedFormat(item, settings) !== 'jpeg',
        (names) =>
          `Paper is not transparent, so ${names} will get a white background.`,
      )}
      {warning(
        (item) => item.facts.animated && (!keepsFrames || isEdited(item)),
        (names) =>
          `Only the first frame of ${names} is kept. Clean Metadata keeps an unedited animation.`,
      )}
      {warning(
        ({ facts }) => keepPixels && facts.format === 'heic',
        (names) =>
          `HEIC is saved as JPEG, so ${names} cannot keep exact pixels.`,
      )}
      {warning(
        (item) => keepPixels && isEdited(item),
        (names) =>
          `Edits are encoded again, so ${names} cannot keep exact pixels.`,
      )}
    </>
  );
};
