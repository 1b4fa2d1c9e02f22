import { useEffect } from 'react';
import { keepFields } from '@/atoms/processing';
import type { Draft } from '@/engine/jobs/newRecord';
import type { SettingsFields } from '@/engine/jobs/settingsForm';

/** Going back to change the selection does not lose what was typed. */
export const useKeptFields = (
  draft: Draft,
  currentFields: () => SettingsFields,
): void =>
  useEffect(
    () => () => keepFields(draft, currentFields()),
    [draft, currentFields],
  );
