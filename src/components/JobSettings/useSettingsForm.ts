import { useAtomValue } from 'jotai';
import { settingsFormAtom, settingsViewAtom } from '@/atoms/settingsForm';
import type { SettingsForm } from '@/atoms/settingsForm';
import type { TypedField } from '@/engine/model/settingsFields';

export const useSettingsForm = (): SettingsForm =>
  useAtomValue(settingsFormAtom);

/** What to say about a typed number. An empty field waits until Process is pressed. */
export const useShownProblem = (): ((
  name: TypedField,
) => string | undefined) => {
  const { fields, problems } = useSettingsForm();
  const { typing, refused } = useAtomValue(settingsViewAtom);
  return (name) =>
    !typing && (refused || fields[name] !== '')
      ? problems.get(name)
      : undefined;
};
