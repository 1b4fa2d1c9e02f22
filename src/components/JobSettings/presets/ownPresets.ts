import { changePrefs, prefsAtom } from '@/atoms/prefs';
import { store } from '@/atoms/store';
import { device } from '@/device';
import type { Preset } from '@/engine/model/prefs';
import type { ChosenSettings } from '@/engine/model/settings';
import { toast } from '@/helpers/toasts';

const changePresets = (change: (presets: Preset[]) => Preset[]): void =>
  changePrefs({ presets: change(store.get(prefsAtom).presets) });

export const addPreset = (name: string, settings: ChosenSettings): void =>
  changePresets((presets) => [
    { id: device.newId(), name, settings },
    ...presets,
  ]);

export const renamePreset = ({ id }: Preset, name: string): void =>
  changePresets((presets) =>
    presets.map((preset) => (preset.id === id ? { ...preset, name } : preset)),
  );

export const deletePreset = (deleted: Preset): void => {
  const others = (presets: Preset[]): Preset[] =>
    presets.filter(({ id }) => id !== deleted.id);
  changePresets(others);
  toast('muted', `Deleted ${deleted.name}`, {
    label: 'Undo',
    onPress: () => changePresets((presets) => [deleted, ...others(presets)]),
  });
};
