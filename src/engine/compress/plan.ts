import type { JobAction } from '../model/record';
import { isEdited } from '../model/sourceItem';
import type { SourceImage } from '../model/sourceItem';
import type { JobSettings } from '../model/settings';
import type { PrivacyLevel } from '../model/privacy';
import { limits } from '../limits';
import { pixelCount, sameSize } from '../picture';
import type { ImageFormat } from '../picture';
import { frameFor } from './frame';
import type { Framing } from './frame';
import { qualities } from './qualities';
import type { ByteWindow } from './window';

/** Every decision about one photo that needs no pixels. */
export interface Plan extends Framing {
  format: ImageFormat;
  quality: number;
  /** How the dimensions may give way to a target. */
  sizing: 'auto' | 'steps' | 'fixed';
  /** When the source's coded pixels are kept rather than encoded again. */
  original: 'never' | 'ifSmaller' | 'always';
  enhance: boolean;
  privacy: PrivacyLevel;
  wideGamut: boolean;
}

/** What one photo is to become. */
export interface CompressRequest {
  item: SourceImage;
  plan: Plan;
  /** Null in Quality mode. */
  window: ByteWindow | null;
}

export const isHuge = ({ facts }: SourceImage): boolean =>
  pixelCount(facts) > limits.hugePixels;

export const outputFormat = (
  { facts }: SourceImage,
  { format, output }: Pick<JobSettings, 'format' | 'output'>,
): ImageFormat => {
  if (output === 'pdf') return 'jpeg';
  if (format !== 'keep' && format !== 'auto') return format;
  return facts.format === 'heic' ? 'jpeg' : facts.format;
};

const sizings = {
  auto: 'auto',
  none: 'steps',
  longest: 'steps',
  exact: 'fixed',
} as const;

export const planPhoto = (
  item: SourceImage,
  action: JobAction,
  settings: JobSettings,
): Plan => {
  const { facts } = item;
  const cleaning = action === 'clean';
  const forPdf = settings.output === 'pdf';
  const format = outputFormat(item, settings);
  const frame = frameFor(item, settings);

  // A PDF reader knows nothing of a JPEG's orientation.
  const mayKeep =
    !isEdited(item) &&
    format === facts.format &&
    sameSize(frame.size, item) &&
    !(forPdf && facts.orientation !== 1);
  const wouldLose =
    facts.animated || isHuge(item) || (facts.lossless && format === 'webp');
  const mustKeep = cleaning && (settings.keepPixels || wouldLose);

  return {
    ...frame,
    format,
    quality: cleaning ? qualities.visuallyLossless : settings.quality,
    sizing: sizings[settings.resize],
    original: !mayKeep ? 'never' : mustKeep ? 'always' : 'ifSmaller',
    enhance: settings.enhance,
    privacy: forPdf ? 'full' : settings.privacy,
    wideGamut: facts.colour === 'profiled',
  };
};
