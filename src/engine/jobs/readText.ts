import dayjs from 'dayjs';
import { strFromU8, strToU8 } from 'fflate';
import { consume, loadPicture } from '../compress/loadPicture';
import { passEncoder } from '../compress/passEncoder';
import { qualities } from '../compress/qualities';
import { reasonOf, throwIfCancelled } from '../failure';
import { boundSize, longestSide } from '../picture';
import type { Device, Files } from '../ports';
import { isReadable, textOf } from './lookups';
import { jobFile } from './paths';
import type { OcrResult, Readable } from './record';
import type { Run } from './run';

// About 250 dpi across an A4 page; more only slows the reader.
const readingSide = 3000;

const pageJpeg = async (
  device: Device,
  item: Readable,
): Promise<Uint8Array> => {
  const size = boundSize(item, readingSide);
  const scale = longestSide(size) / longestSide(item);
  const picture = await loadPicture(device, item, { scale, wideGamut: false });
  return consume(picture, async (decoded) => {
    const { encode, release } = passEncoder(device, decoded, {
      format: 'jpeg',
      crop: false,
      enhance: false,
    });
    const pass = await encode(size, qualities.visuallyLossless).finally(
      release,
    );
    return pass.bytes;
  });
};

/** Reads one page from its source, never from a compressed copy, and records it. */
export const readText = async (
  { device, ledger, signal }: Omit<Run, 'report'>,
  item: Readable,
): Promise<void> => {
  const { files, textReader } = device;
  const id = device.newId();
  const page = jobFile(ledger.record.job.id, id, 'jpg');
  const uri = jobFile(ledger.record.job.id, id, 'txt');
  let text: string;
  try {
    await files.write(page, await pageJpeg(device, item));
    text = (await textReader.read(page)).trim();
  } finally {
    await files.remove(page);
  }
  throwIfCancelled(signal);
  await files.write(uri, strToU8(text));
  const result: OcrResult = {
    id,
    sourceId: item.id,
    uri,
    lineCount: text.split('\n').filter(Boolean).length,
    createdAt: dayjs().toISOString(),
  };
  await ledger.update(({ texts }) => ({
    texts: [...texts.filter(({ sourceId }) => sourceId !== item.id), result],
  }));
};

/** Reads the pages of a finished job that have no text yet; each fails alone. */
export const readMissingTexts = async (
  run: Omit<Run, 'report'>,
  onFailure: (item: Readable, reason: string) => void,
): Promise<void> => {
  for (const item of run.ledger.record.items.filter(isReadable)) {
    throwIfCancelled(run.signal);
    if (textOf(run.ledger.record, item)) continue;
    await readText(run, item).catch((error: unknown) =>
      onFailure(item, reasonOf(error)),
    );
  }
};

export const shareText = async (
  { files, outlet }: Device,
  jobId: string,
  text: string,
): Promise<void> => {
  const path = jobFile(jobId, 'shared', 'txt');
  await files.write(path, strToU8(`${text}\n`));
  await outlet.share([{ path, name: 'text.txt', mime: 'text/plain' }]);
};

export const storedText = async (
  files: Files,
  { uri }: OcrResult,
): Promise<string> => strFromU8(await files.read(uri));
