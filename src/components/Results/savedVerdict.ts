import type { Tone } from '@/constants';
import type { Kept } from '@/engine/metadata';
import type { OutputFile } from '@/engine/model/outputFile';

/** No check can tell where a WebP's coded data ends. */
export const holdsWebpData = ({ mime, notes }: OutputFile): boolean =>
  mime === 'image/webp' &&
  notes.some((note) => note === 'exactPixels' || note === 'alreadyOptimal');

const contents = (image: OutputFile, { parts, carried }: Kept): string => {
  const isBare =
    !holdsWebpData(image) &&
    !parts.some((part) => part === 'density' || part === 'padding');
  if (!isBare) return 'It holds only what is listed under Kept.';
  return carried.length > 0
    ? 'Only the picture and the date taken are in it.'
    : 'Only the picture is in it.';
};

/** What the details sheet says first. */
export const verdictOn = (
  image: OutputFile,
  kept: Kept,
): { tone: Tone; message: string } => {
  const carries = kept.carried.length > 0;
  if (image.privacy === 'off') {
    return {
      tone: carries ? 'warning' : 'muted',
      message: carries
        ? 'Privacy mode was off, so anyone who gets the file can read these details.'
        : 'Privacy mode was off, but there were no details to carry over.',
    };
  }
  const undated =
    image.privacy === 'keepDate' && !carries
      ? ' The photo had no date taken to keep.'
      : '';
  return {
    tone: 'good',
    message: `The saved file was read back and checked. ${contents(image, kept)}${undated}`,
  };
};
