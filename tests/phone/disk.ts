import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';
import { isAndroid, phone, type Seen } from './phone';

const roomy = 20_000_000_000;

export const uriOf = (place: string) =>
  `file://${place.split('/').map(encodeURIComponent).join('/')}`;

export const placeOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\/|\/?([?#].*)?$/g, ''));

export const seenAt = (place: string): Seen => ({
  name: path.basename(place),
  bytes: fs.readFileSync(place),
});

const filesBelow = (folder: string) =>
  (fs.readdirSync(folder, { recursive: true }) as string[])
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .sort();

/** Every file in the app's cache, by its path from there. */
export const cacheFiles = () => filesBelow(phone.cache);

/** What the chosen folder holds. */
export const folderFiles = () =>
  filesBelow(phone.folder).map((name) => seenAt(path.join(phone.folder, name)));

const usedBytes = () =>
  filesBelow(phone.root).reduce(
    (sum, name) => sum + fs.statSync(path.join(phone.root, name)).size,
    0,
  );

export const freeBytes = () =>
  phone.capacity === Infinity
    ? roomy
    : Math.max(0, phone.capacity - usedBytes());

export const leaveFree = (bytes: number) => {
  phone.capacity = usedBytes() + bytes;
};

/** Writes what fits, then fails in the platform's words; iOS's are localised. */
export const writeToDisk = (target: string | number, bytes: Uint8Array) => {
  const room = freeBytes();
  fs.writeFileSync(target, bytes.subarray(0, room));
  if (room >= bytes.length) return;
  throw new Error(
    isAndroid
      ? 'write failed: ENOSPC (No space left on device)'
      : 'Die Datei konnte nicht gesichert werden.',
  );
};

/** A new place in the cache folder that a library keeps for itself. */
export const temporaryPlace = (folder: string, extension: string) => {
  fs.mkdirSync(path.join(phone.cache, folder), { recursive: true });
  return path.join(phone.cache, folder, randomUUID() + extension);
};
