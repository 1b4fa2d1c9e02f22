import type { PickedFile } from '@/engine/ports';
import { writeFile } from './opfs';

export const pickedBlob = (blob: Blob, name: string | null): PickedFile => ({
  name,
  bytes: blob.size,
  keepAt: (path) => writeFile(path, blob),
  discard: () => Promise.resolve(),
});
