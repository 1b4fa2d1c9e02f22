import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Gallery, NamedFile, Exporter } from '@/engine/ports';
import { chooseFolder } from './chosenFolder';
import { hasCode } from './hasCode';
import { stagedCopy, withStagedCopy } from './stagedCopy';

const androidThatSavesUnasked = 30;
const grantReadAccess = 1;

const gallery: Gallery = {
  requestAccess: async () =>
    (Platform.OS === 'android' &&
      Platform.Version >= androidThatSavesUnasked) ||
    (await requestPermissionsAsync(true)).granted,
  add: (file) => withStagedCopy(file, ({ uri }) => Asset.create(uri)),
};

const shareOne = (uri: string, mimeType: string): Promise<void> =>
  shareAsync(uri, { mimeType }).catch((error: unknown) => {
    if (!hasCode(error, 'ERR_SHARING_IN_PROGRESS')) throw error;
  });

// The other app reads a copy after the sheet closes, so it stays until a sweep.
const share = async (files: NamedFile[]): Promise<void> => {
  const [first] = files;
  if (!first) return;
  if (files.length === 1) {
    return shareOne((await stagedCopy(first)).uri, first.mime);
  }
  const copies = await Promise.all(files.map(stagedCopy));
  await Share.open({ urls: copies.map(({ uri }) => uri), failOnCancel: false });
};

// Without a viewer, as on iOS, the share sheet offers the apps that open the file.
const open = async (file: NamedFile): Promise<void> => {
  const copy = await stagedCopy(file);
  if (Platform.OS !== 'android') return shareOne(copy.uri, file.mime);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: copy.contentUri,
      type: file.mime,
      flags: grantReadAccess,
    });
  } catch (error) {
    if (hasCode(error, 'E_ACTIVITY_ALREADY_STARTED')) return;
    await shareOne(copy.uri, file.mime);
  }
};

export const exporter: Exporter = {
  gallery,
  savesOneAtMost: false,
  chooseFolder,
  share: (files) => share(files).then(() => 'offered'),
  open,
};
