import { FileMode, type File } from 'expo-file-system';
import { nextTurn } from '@/engine/nextTurn';
import type { FileWriter } from '@/engine/ports';
import { onDisk } from './onDisk';

// Writes block JavaScript, and a pause can cost a whole frame.
const bytesBetweenPauses = 2_000_000;

export const fileWriter = (file: File): FileWriter => {
  // iOS opens only a file that exists.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  let untilPause = bytesBetweenPauses;
  let open = true;

  const write = async (chunk: Uint8Array): Promise<void> => {
    for (let at = 0; at < chunk.length;) {
      if (untilPause === 0) {
        await nextTurn();
        untilPause = bytesBetweenPauses;
      }
      const length = Math.min(untilPause, chunk.length - at);
      // Not subarray: Expo knows typed arrays by class name, and refuses a Buffer.
      handle.writeBytes(
        new Uint8Array(chunk.buffer, chunk.byteOffset + at, length),
      );
      at += length;
      untilPause -= length;
    }
  };

  return {
    write: (chunk) => onDisk(() => write(chunk)),
    close: () =>
      onDisk(() => {
        if (open) handle.close();
        open = false;
      }),
  };
};
