import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { temporaryPlace, uriOf, writeToDisk } from '../phone/disk';
import { isAndroid, nativeError, phone, type Shared } from '../phone/phone';
import { showShareSheet } from '../phone/shareSheet';

let isOpen = false;

export const shareAsync = async (uri: string) => {
  if (isAndroid && isOpen) {
    throw nativeError('ERR_SHARING_IN_PROGRESS', 'Another share is open.');
  }
  isOpen = true;
  await showShareSheet([uri]).finally(() => (isOpen = false));
};

export const getSharedPayloads = () => {
  if (!isAndroid) throw new Error('Failed to resolve the app group id');
  const { incoming } = phone;
  if (typeof incoming === 'string')
    return [{ value: incoming, shareType: 'url' }];
  return (incoming ?? []).map(({ name }) => ({
    value: `content://gallery/${name}`,
    shareType: 'image',
  }));
};

/** A failed copy has an address too, and Java writes it with one slash. */
const copyToCache = ({ name, bytes }: Shared) => {
  const place = path.join(temporaryPlace('expo-sharing', ''), name);
  if (bytes) {
    mkdirSync(path.dirname(place));
    writeToDisk(place, bytes);
  }
  return { contentUri: uriOf(place).replace('//', ''), originalName: name };
};

/** Each call copies the files again, or fetches the link. */
export const getResolvedSharedPayloadsAsync = async () => {
  const { incoming } = phone;
  if (typeof incoming !== 'string') return (incoming ?? []).map(copyToCache);
  phone.fetched.push(incoming);
  return [{ contentUri: incoming, originalName: null }];
};

export const clearSharedPayloads = () => {
  phone.incoming = null;
  rmSync(path.join(phone.cache, 'expo-sharing'), {
    recursive: true,
    force: true,
  });
};
