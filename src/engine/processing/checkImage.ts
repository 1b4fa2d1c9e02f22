import { checkCovers } from '../cover/checkCovers';
import { Failure } from '../failure';
import { checkStored } from '../metadata';
import type { OutputFile } from '../model/outputFile';
import type { YieldToUi } from '../pacer';
import type { Device } from '../ports';
import type { Recipe } from '../recipe/recipe';
import type { RenderedImage } from '../render/renderImage';

/** Judges what the storage really holds, and says what it confirmed. */
export const checkImage = async (
  device: Device,
  path: string,
  { picture, privacy, dpi }: Recipe,
  { bytes, notes, original, framing }: RenderedImage,
  yieldToUi: YieldToUi,
): Promise<Pick<OutputFile, 'covered'>> => {
  const stored = await device.files.read(path);
  const padded = notes.includes('padded');
  await checkStored(stored, { privacy, dpi, padded, original, yieldToUi });
  if (stored.length !== bytes.length) {
    throw new Failure('badOutput', 'The saved file came back changed.');
  }
  return { covered: await checkCovers(device, path, stored, picture, framing) };
};
