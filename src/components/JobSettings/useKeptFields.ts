import { useEffect } from 'react';
import { keepFields } from '@/atoms/processing';
import type { Draft } from '@/engine/model/draft';
import type { SettingsFields } from '@/engine/model/settingsForm';

/** Going back to change the selection does not lose what was typed. */
export const useKeptFields = (
  draft: Draft,
  currentFields: () => SettingsFields,
): void =>
  useEffect(
    () => () => keepFields(draft, currentFields()),
    [draft, currentFields],
  );
