import { nameOutputs } from '@/engine/names';

/** What `{name}` stands for. */
export const named = (stem, privacy = 'full', takenAt = null) =>
  nameOutputs([{ name: `${stem}.jpg`, extension: 'jpg', takenAt }], {
    pattern: '{name}',
    privacy,
  })[0].name.slice(0, -4);
