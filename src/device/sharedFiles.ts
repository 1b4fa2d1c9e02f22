import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import { Failure } from '@/engine/failure';
import type { PickedFile } from '@/engine/ports';
import { isShareLink } from '@/engine/shareLink';
import { receivedFile, withFolderMade } from './cacheFolders';
import { pickedFile } from './pickedFile';

const notHandedOver = (): Failure =>
  new Failure(
    'missing',
    'The other app did not hand this over, or the storage is full. Share it again.',
  );

/** Clearing a share deletes the library's copies, so each is moved out first. */
const takeOver = async ({
  contentUri,
  originalName: name,
}: ResolvedSharePayload): Promise<PickedFile> => {
  const copy = contentUri ? new File(contentUri) : null;
  // A failed copy is reported like any other.
  if (!copy?.exists) {
    return {
      name,
      bytes: 0,
      read: () => Promise.reject(notHandedOver()),
      discard: () => Promise.resolve(),
    };
  }
  const received = withFolderMade(receivedFile(randomUUID()));
  await copy.move(received);
  return pickedFile(received.uri, name);
};

const waitingShare = (): string => JSON.stringify(getSharedPayloads());

const take = async (): Promise<PickedFile[]> => {
  const share = waitingShare();
  try {
    // The library resolves a shared link by fetching it.
    const holdsFiles = getSharedPayloads().some(
      ({ shareType }) => shareType !== 'url' && shareType !== 'text',
    );
    if (!holdsFiles) return [];
    const payloads = await getResolvedSharedPayloadsAsync().catch(() => {
      throw notHandedOver();
    });
    return await Promise.all(payloads.map(takeOver));
  } finally {
    // The library holds one share, which may be a newer one by now.
    if (waitingShare() === share) clearSharedPayloads();
  }
};

const inTurn = pLimit(1);

// On iOS the library throws, as the app has no extension.
export const takeShared = async (): Promise<PickedFile[]> =>
  Platform.OS === 'android' ? inTurn(take) : [];

export const onShared = (listener: () => void): (() => void) => {
  const watch = Linking.addEventListener('url', ({ url }) => {
    if (isShareLink(url)) listener();
  });
  return () => watch.remove();
};
