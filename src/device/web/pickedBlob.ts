import type { PickedFile } from '@/engine/ports';

export const pickedBlob = (blob: Blob, name: string | null): PickedFile => ({
  name,
  bytes: blob.size,
  read: async () => new Uint8Array(await blob.arrayBuffer()),
  discard: () => Promise.resolve(),
});
