import { printDpi } from './defaultFields';
import { readFields } from './readFields';
import { exactSize, mmPerInch } from './settings';
import type { ChangedFields, SettingsFields } from './settingsFields';

/** The change to another unit that keeps the same pixels. */
export const sizeInUnit = (
  fields: SettingsFields,
  unit: SettingsFields['unit'],
): ChangedFields => {
  const { settings } = readFields(fields);
  const size = exactSize(settings);
  const dpi = settings.dpi ?? printDpi;
  if (!size) return unit === 'mm' ? { unit, dpi: String(dpi) } : { unit };
  const scale = unit === 'mm' ? mmPerInch / dpi : 1;
  const shortest = (pixels: number): string => {
    const rounded = [0, 1, 2].map((places) =>
      Number((pixels * scale).toFixed(places)),
    );
    return String(rounded.find((side) => Math.round(side / scale) === pixels));
  };
  return {
    unit,
    dpi: String(dpi),
    width: shortest(size.width),
    height: shortest(size.height),
  };
};
