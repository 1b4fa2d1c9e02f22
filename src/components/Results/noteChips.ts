import type { OutputNote } from '@/engine/model/outputFile';
import type { ChipProps } from '../Chip';

export const noteChips: Record<OutputNote, ChipProps> = {
  alreadyOptimal: { label: 'Already optimal' },
  exactPixels: { label: 'Exact pixels kept' },
  fromHeic: { label: 'Converted from HEIC' },
  pngToJpeg: { label: 'Converted to JPEG' },
  fewColours: { label: 'PNG with fewer colours' },
  padded: { label: 'Padded to reach the minimum' },
  reduced: { label: 'Reduced: too large to keep whole', tone: 'warning' },
  firstFrame: { label: 'First frame only', tone: 'warning' },
  whiteBackground: { label: 'White background added', tone: 'warning' },
  nowLossy: { label: 'No longer lossless', tone: 'warning' },
  pixelsNotKept: {
    label: 'Exact pixels not kept: encoded again',
    tone: 'warning',
  },
  fromWebp: { label: 'Converted from WebP' },
  textTooSmall: { label: 'Text too small', tone: 'warning' },
};
