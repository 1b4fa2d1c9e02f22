import type { Encoded } from '../compress/encoded';
import { cleanOriginal, fitsInPdf } from '../metadata';
import type { Device } from '../ports';
import type { Recipe } from '../recipe/recipe';
import type { RenderHooks } from './task';

const cutOriginal = async (
  { files }: Device,
  { picture: { uri, facts }, paged, original }: Recipe,
  { yieldToUi }: RenderHooks,
): Promise<Encoded | null> => {
  const { format, orientation, width, height } = facts;
  const source = await files.read(uri);
  if (format === 'heic' || (paged && !fitsInPdf(source))) return null;
  const bytes = await cleanOriginal(source, { orientation, yieldToUi });
  const note = original === 'always' ? 'exactPixels' : 'alreadyOptimal';
  return bytes && { bytes, format, size: { width, height }, notes: [note] };
};

/** Gives the source's own coded pixels, if they may be kept and weigh no more than asked. */
export const keptOriginal = (
  device: Device,
  recipe: Recipe,
  hooks: RenderHooks,
): ((maxBytes: number) => Promise<Encoded | null>) => {
  let cut: Promise<Encoded | null> | undefined;
  return async (maxBytes) => {
    const { original, picture } = recipe;
    if (original === 'never' || picture.pictureBytes > maxBytes) return null;
    const kept = await (cut ??= cutOriginal(device, recipe, hooks));
    return kept && kept.bytes.length <= maxBytes ? kept : null;
  };
};
