import type { JobAction, Readable } from '../jobs/record';
import type { JobSettings } from '../jobs/settings';
import { limits } from '../limits';
import { pixelCount, sameSize } from '../picture';
import type { ImageFormat } from '../picture';
import { frameFor } from './frame';
import type { Frame } from './frame';
import { qualities } from './qualities';
import type { ByteWindow } from './window';

/** Every decision about one photo that needs no pixels. */
export interface Plan extends Frame {
  format: ImageFormat;
  quality: number;
  /** How the dimensions may give way to a target. */
  sizing: 'auto' | 'steps' | 'fixed';
  /** When the source's coded pixels are kept rather than encoded again. */
  original: 'never' | 'ifSmaller' | 'always';
  enhance: boolean;
  keepExif: boolean;
  wideGamut: boolean;
}

/** What one photo is to become. */
export interface Order {
  item: Readable;
  plan: Plan;
  /** Null in Quality mode. */
  window: ByteWindow | null;
}

export const isHuge = ({ facts }: Readable): boolean =>
  pixelCount(facts) > limits.hugePixels;

export const outputFormat = (
  { facts }: Readable,
  { format, output }: Pick<JobSettings, 'format' | 'output'>,
): ImageFormat => {
  if (output === 'pdf') return 'jpeg';
  if (format !== 'keep') return format;
  return facts.format === 'heic' ? 'jpeg' : facts.format;
};

const sizings = {
  auto: 'auto',
  none: 'steps',
  longest: 'steps',
  exact: 'fixed',
} as const;

export const planPhoto = (
  item: Readable,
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
    item.kind === 'photo' &&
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
    keepExif: !settings.stripMeta && !forPdf,
    wideGamut: facts.colour === 'profiled',
  };
};
