import dayjs from 'dayjs';
import { strToU8 } from 'fflate';
import { copyIsGone, isFailure, reasonOf, throwIfCancelled } from '../failure';
import { isReadable, textOf } from '../model/lookups';
import { jobFile } from '../model/paths';
import type { OcrResult } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import type { JobContext } from './context';
import { pictureText } from './pictureText';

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
  const text = await pictureText(device, item, async (jpeg) => {
    throwIfCancelled(signal);
    await files.write(page, jpeg);
    const found = await textReader.read(page);
    throwIfCancelled(signal);
    return found.trim();
  }).finally(() => files.remove(page));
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
