import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { passEncoder } from '../compress/passEncoder';
import { qualities } from '../compress/qualities';
import { copyIsGone, isFailure, reasonOf, throwIfCancelled } from '../failure';
import { boundSize, longestSide } from '../picture';
import type { Device } from '../ports';
import { isReadable, textOf } from '../model/lookups';
import { jobFile } from '../model/paths';
import type { OcrResult } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import type { JobContext } from './context';

// About 250 dpi across an A4 page; more only slows the reader.
const readingSide = 3000;

const pageJpeg = async (
  device: Device,
  item: SourceImage,
): Promise<Uint8Array> => {
  const size = boundSize(item, readingSide);
  const scale = longestSide(size) / longestSide(item);
  const picture = await loadPicture(device, item, { scale, wideGamut: false });
  return consume(picture, async (decoded) => {
    const { encode, release } = passEncoder(device, decoded, {
      format: 'jpeg',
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
  { device, storedJob, signal }: JobContext,
  item: SourceImage,
): Promise<void> => {
  if (item.gone) throw copyIsGone();
  const { files, textReader } = device;
  const id = device.newId();
  const page = jobFile(storedJob.record.job.id, id, 'jpg');
  const uri = jobFile(storedJob.record.job.id, id, 'txt');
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
  await storedJob.update(({ texts }) => ({
    texts: [...texts.filter(({ sourceId }) => sourceId !== item.id), result],
  }));
};

/** Reads the pages of a finished job that have no text yet; each fails alone. */
export const readMissingTexts = async (
  context: JobContext,
  onFailure: (item: SourceImage, reason: string) => void,
): Promise<void> => {
  for (const item of context.storedJob.record.items.filter(isReadable)) {
    throwIfCancelled(context.signal);
    if (textOf(context.storedJob.record, item)) continue;
    await readText(context, item).catch((error: unknown) => {
      if (isFailure(error, 'cancelled')) throw error;
      onFailure(item, reasonOf(error));
    });
  }
};
