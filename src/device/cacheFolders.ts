import { Directory, File, Paths } from 'expo-file-system';
import { missingFile } from '@/engine/failure';

const stored = 'Stored';
const outbox = 'Outbox';
const received = 'Received';
const temporary = [
  'ImagePicker',
  'ImageManipulator',
  'Camera',
  'Print',
  'expo-sharing',
  received,
  outbox,
];

export const fileAt = (path: string): File =>
  new File(Paths.cache, stored, path);

export const folderAt = (path: string): Directory =>
  new Directory(Paths.cache, stored, path);

export const outboxFolder = (...below: string[]): Directory =>
  new Directory(Paths.cache, outbox, ...below);

export const receivedFile = (name: string): File =>
  new File(Paths.cache, received, name);

export const temporaryFolders = (): Directory[] =>
  temporary.map((name) => new Directory(Paths.cache, name));

export const existing = (file: File): File => {
  if (!file.exists) throw missingFile();
  return file;
};

export const withFolderMade = (file: File): File => {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

export const deleteIfPresent = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};
