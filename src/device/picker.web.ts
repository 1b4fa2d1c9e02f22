import type { Picker } from '@/engine/ports';
import { pickedBlob } from './web/pickedBlob';
import { startLanes } from './web/rasters';

// expo-image-picker's web build refuses a whole pick over one file of another type.
export const picker: Picker = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, {
        type: 'file',
        multiple: true,
        hidden: true,
        accept: 'image/jpeg,image/png,image/webp',
      });
      const finish = (): void => {
        const chosen = Array.from(input.files ?? []);
        resolve(chosen.map((file) => pickedBlob(file, file.name)));
        input.remove();
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
      startLanes();
    }),
  recover: () => Promise.resolve([]),
  takeShared: () => Promise.resolve([]),
  onShared: () => () => {},
  accessIsLimited: () => Promise.resolve(false),
  manageAccess: () => Promise.resolve(),
};
