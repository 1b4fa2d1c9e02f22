import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { placeOf, uriOf } from './disk';
import { isAndroid, phone } from './phone';

const trees = {
  externalstorage:
    'content://com.android.externalstorage.documents/tree/primary%3ADocs/',
  downloads:
    'content://com.android.providers.downloads.documents/tree/msd%3A7/',
};

export const chosenFolderUri = () =>
  isAndroid ? trees[phone.folderProvider] : uriOf(phone.folder);

export const childUri = (folder: string, name: string) => {
  if (folder.startsWith('file:')) return folder + encodeURIComponent(name);
  const id =
    folder === trees.downloads
      ? `msf:${statSync(path.join(phone.folder, name)).ino}`
      : `primary:Docs/${name}`;
  return `${folder}document/${encodeURIComponent(id)}`;
};

/** Where an address leads on disk, as expo-file-system parses it. */
export const resolveUri = (uri: string) => {
  if (Object.values(trees).includes(uri)) return phone.folder;
  const tree = Object.values(trees).find((start) => uri.startsWith(start));
  if (tree) {
    const names = readdirSync(phone.folder);
    const name = names.find((each) => childUri(tree, each) === uri);
    return path.join(phone.folder, name ?? 'deleted');
  }
  if (uri.startsWith('content://media/')) {
    return path.join(phone.root, path.basename(uri));
  }
  if (!uri.startsWith('file:')) throw new Error(`URI is not absolute: ${uri}`);
  if (isAndroid && /[[\]|^ ]/.test(uri)) {
    throw new Error(`Illegal character in path: ${uri}`);
  }
  return placeOf(uri);
};
