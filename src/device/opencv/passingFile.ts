import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { deleteIfPresent } from '../cacheFolders';
import { onDisk } from '../onDisk';
import type { Parcel } from './routines';

/** OpenCV takes a plain path, and decodes no escapes. */
export const pathOf = ({ uri }: File): string =>
  decodeURIComponent(uri.replace('file://', ''));

/** Lends a file in which a picture can pass to or from OpenCV. */
export const withFile = <Result>(
  format: Parcel['format'],
  work: (file: File) => Promise<Result>,
): Promise<Result> => {
  // Encoding has made this folder, and start-up sweeps it.
  const name = `${randomUUID()}.${format}`;
  const file = new File(Paths.cache, 'ImageManipulator', name);
  return onDisk(() => work(file)).finally(() => deleteIfPresent(file));
};
