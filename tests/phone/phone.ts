import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

/** A file as a person, or another app, sees it. */
export interface Seen {
  name: string;
  bytes: Buffer;
}

/** Without bytes, the sender does not let it be read. */
export type Shared = { name: string; bytes: Buffer | null };

export const isAndroid = Platform.OS === 'android';

const freshState = () => ({
  // What the person does and allows.
  /** One entry per opening of the picker; it is dismissed once none is left. */
  picks: [] as (string | Seen)[][],
  /** A pick that ended while Android had closed the app. */
  pendingPick: null as (string | Seen)[] | null,
  /** What another app has shared in; see `shareIntoApp`. */
  incoming: null as Shared[] | string | null,
  /** They have gone to another app. */
  inBackground: false,
  choosesFolder: true,
  allowsGallery: true,
  photoAccess: 'none' as 'none' | 'limited' | 'all',
  /** Until this settles, the share sheet stays open. */
  sheetCloses: Promise.resolve(),

  // What the phone has.
  androidApi: 34,
  /** Android's provider of the chosen folder. `downloads` hides names in addresses. */
  folderProvider: 'externalstorage' as 'externalstorage' | 'downloads',
  hasPdfViewer: true,
  /** How many of the next prints never answer. */
  printHangs: 0,
  /** Bytes that storage holds in all; see `leaveFree`. */
  capacity: Infinity,
  /** The largest picture that fits in memory. */
  memoryPixels: Infinity,
  /** See `pauseJobAfter`. */
  jobPause: { after: Infinity, until: Promise.resolve() },

  // What happened.
  gallery: [] as Seen[],
  /** One entry per share sheet. */
  shared: [] as Seen[][],
  opened: [] as Seen[],
  clipboard: '',
  /** Addresses that a library asked the network for. */
  fetched: [] as string[],
  /** The system's questions, in order. */
  prompts: [] as ('gallery' | 'manageAccess')[],
  decodes: [] as { width: number; height: number }[],
  encodes: [] as { format: string; quality: number; pixels: number }[],
  /** Native pictures and contexts that nobody has released. */
  unreleased: new Set<object>(),
  openHandles: new Set<object>(),
  /** What expo-image keeps on disk, by address. */
  imageCache: new Map<string, Buffer>(),
  keptAwake: new Set<string>(),
  store: new Map<string, string>(),
});

const newPhone = () => {
  const root = mkdtempSync(path.join(tmpdir(), 'phone-'));
  const folders = {
    root,
    cache: path.join(root, 'Caches'),
    /** The folder that the person chooses to save into. */
    folder: path.join(root, 'My Documents'),
  };
  return { ...freshState(), ...folders };
};

// It outlives jest.resetModules, which is how a test relaunches the app.
export const phone: ReturnType<typeof newPhone> = (globalThis.testPhone ??=
  newPhone());

export const wipePhone = () =>
  rmSync(phone.root, { recursive: true, force: true });

export const resetPhone = () => {
  wipePhone();
  mkdirSync(phone.cache, { recursive: true });
  mkdirSync(phone.folder);
  Object.assign(phone, freshState());
};

export const nativeError = (code: string, message: string) =>
  Object.assign(new Error(message), { code });
