import type { PickedFile } from '@/engine/ports';
import { writer } from './writer';

export const pickedBlob = (blob: Blob, name: string | null): PickedFile => ({
  name,
  bytes: blob.size,
  keepAt: (path) => writer.write(path, blob),
  discard: () => Promise.resolve(),
});
