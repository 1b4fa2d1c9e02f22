/** A stored file, and the safe name that it leaves the app under. */
export interface NamedFile {
  path: string;
  name: string;
  mime: string;
}

export interface Folder {
  takenNames(): Promise<string[]>;
  /** Copies byte for byte, and never replaces a file. */
  add(file: NamedFile): Promise<void>;
}

export interface Gallery {
  requestAccess(): Promise<boolean>;
  /** Copies byte for byte; rejects where the gallery refuses the file. */
  add(file: NamedFile): Promise<void>;
}

/**
 * A phone's sheet does not tell of a dismissal, so there it is always `offered`.
 * A browser whose sheet refuses the files downloads them.
 */
export type ShareOutcome = 'offered' | 'dismissed' | 'downloaded';

export interface Exporter {
  /** Null on a device without one. */
  readonly gallery: Gallery | null;
  /** Of several files handed to a folder, only one would be kept. */
  readonly savesOneAtMost: boolean;
  /** Null when dismissed. */
  chooseFolder(): Promise<Folder | null>;
  share(files: NamedFile[]): Promise<ShareOutcome>;
  /** Call it within the tap, before any other wait: only then may a browser open a window. */
  open(file: NamedFile): Promise<void>;
}
