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

export interface Exporter {
  /** Null on a device without one. */
  readonly gallery: Gallery | null;
  /** Null when dismissed. */
  chooseFolder(): Promise<Folder | null>;
  /** Resolves alike whether the user shared or dismissed the sheet. */
  share(files: NamedFile[]): Promise<void>;
  open(file: NamedFile): Promise<void>;
}
