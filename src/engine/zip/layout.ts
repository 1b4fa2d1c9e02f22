import { nameBytes } from '../names/fitName';

/** Lengths of the fixed parts, which a name follows in the first two. */
export const localHeaderBytes = 30;
export const directoryRecordBytes = 46;
export const endRecordBytes = 22;

/** The flag that marks a name as UTF-8. */
export const utf8Flag = 0x0800;
/** The Unix mode of every entry. */
export const ordinaryFile = 0o100644;

export interface ZipEntry {
  path: string;
  name: string;
  /** Local time as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt?: string | null;
}

export interface SizedEntry extends ZipEntry {
  bytes: number;
}

export interface PlacedEntry extends SizedEntry {
  headerAt: number;
  recordAt: number;
}

export interface ZipLayout {
  entries: PlacedEntry[];
  directoryAt: number;
  bytes: number;
}

/** Where everything will lie, which stored entries let us know beforehand. */
export const layOutZip = (sized: SizedEntry[]): ZipLayout => {
  let end = 0;
  const reserve = (bytes: number): number => (end += bytes) - bytes;
  const stored = sized.map((entry) => ({
    ...entry,
    headerAt: reserve(localHeaderBytes + nameBytes(entry.name) + entry.bytes),
  }));
  const directoryAt = end;
  const entries = stored.map((entry) => ({
    ...entry,
    recordAt: reserve(directoryRecordBytes + nameBytes(entry.name)),
  }));
  return { entries, directoryAt, bytes: end + endRecordBytes };
};

/** Exactly what an archive weighs beyond the files in it. */
export const zipOverheadBytes = (names: string[]): number =>
  layOutZip(names.map((name) => ({ name, path: '', bytes: 0 }))).bytes;
