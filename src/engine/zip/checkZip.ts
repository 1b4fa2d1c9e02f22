import { buf as crc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import { Failure } from '../failure';
import { nameBytes } from '../names/fitName';
import {
  directoryRecordBytes,
  endRecordBytes,
  localHeaderBytes,
  ordinaryFile,
  utf8Flag,
  type PlacedEntry,
  type ZipLayout,
} from './layout';
import { readSlices, type ZipWork } from './readSlices';

const ensure = (sound: boolean, fault: string): void => {
  if (!sound)
    throw new Failure('badOutput', `The ZIP failed its check: ${fault}.`);
};

const readRecord = async (
  { files }: ZipWork,
  path: string,
  start: number,
  length: number,
) => {
  const bytes = await files.read(path, { start, length });
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    u16: (at: number) => view.getUint16(at, true),
    u32: (at: number) => view.getUint32(at, true),
    textFrom: (at: number) => strFromU8(bytes.subarray(at)),
  };
};

/** Years from 1980 to seconds in steps of two, packed from the top bit down. */
const dosTime = (date: Date): number =>
  (((date.getUTCFullYear() - 1980) << 25) |
    ((date.getUTCMonth() + 1) << 21) |
    (date.getUTCDate() << 16) |
    (date.getUTCHours() << 11) |
    (date.getUTCMinutes() << 5) |
    (date.getUTCSeconds() >> 1)) >>>
  0;

const checkEntry = async (
  work: ZipWork,
  path: string,
  entry: PlacedEntry,
): Promise<void> => {
  const { name, bytes, headerAt, recordAt } = entry;
  const nameLength = nameBytes(name);
  const headerLength = localHeaderBytes + nameLength;
  const recordLength = directoryRecordBytes + nameLength;
  const header = await readRecord(work, path, headerAt, headerLength);
  const record = await readRecord(work, path, recordAt, recordLength);
  const damaged = `the header of “${name}” is damaged`;

  ensure(header.u32(0) === 0x04034b50 && record.u32(0) === 0x02014b50, damaged);
  // From the version to the extra field's length, the two say the same.
  for (let at = 4; at < localHeaderBytes; at += 2)
    ensure(header.u16(at) === record.u16(at + 2), damaged);
  const isStored = header.u16(6) === utf8Flag && header.u16(8) === 0;
  const isBare = header.u16(28) === 0 && record.u32(32) === 0;
  const isUnixFile =
    record.u16(4) === 0x031e &&
    record.u32(36) === 0 &&
    record.u16(40) === ordinaryFile;
  ensure(isStored && isBare && isUnixFile, damaged);
  ensure(record.u32(42) === headerAt, damaged);
  ensure(
    header.u16(26) === nameLength &&
      header.textFrom(localHeaderBytes) === name &&
      record.textFrom(directoryRecordBytes) === name,
    `“${name}” is stored under another name`,
  );
  ensure(
    header.u32(18) === bytes && header.u32(22) === bytes,
    `“${name}” has the wrong size`,
  );
  ensure(
    header.u32(10) === dosTime(work.dateOf(entry)),
    `“${name}” has the wrong date`,
  );

  let checksum = 0;
  const start = headerAt + headerLength;
  await readSlices(work, { path, start, bytes }, (slice) => {
    checksum = crc32(slice, checksum);
  });
  ensure(checksum >>> 0 === header.u32(14), `“${name}” is damaged`);
};

/** Reads the archive back from storage: count, names, sizes, dates, checksums. */
export const checkZip = async (
  work: ZipWork,
  { entries, directoryAt, bytes }: ZipLayout,
  path: string,
): Promise<void> => {
  ensure((await work.files.size(path)) === bytes, 'it has the wrong size');
  const endAt = bytes - endRecordBytes;
  const end = await readRecord(work, path, endAt, endRecordBytes);
  ensure(
    end.u32(0) === 0x06054b50 &&
      end.u32(4) === 0 &&
      end.u32(12) === endAt - directoryAt &&
      end.u32(16) === directoryAt &&
      end.u16(20) === 0,
    'its list of files is damaged',
  );
  ensure(
    end.u16(8) === entries.length && end.u16(10) === entries.length,
    'it lists the wrong number of files',
  );
  for (const entry of entries) await checkEntry(work, path, entry);
  await work.yieldToUi();
};
