export interface PickedFile {
  name: string | null;
  bytes: number;
  read(): Promise<Uint8Array>;
  /** Where that is quicker than writing what was read. The user's original is not touched. */
  keepAt?(path: string): Promise<void>;
  discard(): Promise<void>;
}

export interface Picker {
  /** Empty when dismissed. A device may return more than the limit. */
  pick(limit: number): Promise<PickedFile[]>;
  /** A pick that ended while the system had closed the app. */
  recover(): Promise<PickedFile[]>;
  /** What another app has shared into this one, given once; empty for nothing. */
  takeShared(): Promise<PickedFile[]>;
  /** Tells of a share while the app runs. Returns what stops the watch. */
  onShared(listener: () => void): () => void;
  accessIsLimited(): Promise<boolean>;
  manageAccess(): Promise<void>;
}
