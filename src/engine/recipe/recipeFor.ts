import { frameFor, frameOf, isPadded } from '../compress/frame';
import { qualities } from '../compress/qualities';
import { limitOf } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import { limits } from '../limits';
import type { OutputNote } from '../model/outputFile';
import { outputOf } from '../model/outputs';
import type { JobAction } from '../model/record';
import type { ChosenSettings } from '../model/settings';
import { settingsOf } from '../model/sourceItem';
import type { SourceImage } from '../model/sourceItem';
import { pixelCount } from '../picture';
import type { ImageFormat } from '../picture';
import { plannedFormat } from './formats';
import { keepsOriginal } from './keepsOriginal';
import { kindOf, kinds } from './kinds';
import type { Recipe } from './recipe';

interface Circumstances {
  /** Its part of a limit on the whole. */
  share?: SizeLimit | null;
  encodesWebp?: boolean;
}

const sizings = {
  auto: 'auto',
  none: 'steps',
  longest: 'steps',
  exact: 'fixed',
} as const;

/** Whether the picture's limit is its part of one on the whole. */
export const sharesLimit = (
  item: SourceImage,
  jobSettings: ChosenSettings,
): boolean => {
  const { mode, targetScope } = settingsOf(jobSettings, item);
  return mode === 'target' && targetScope === 'whole';
};

const lossesOf = (
  item: SourceImage,
  settings: ChosenSettings,
  format: ImageFormat,
  cleaning: boolean,
): OutputNote[] => {
  const { facts } = item;
  const frame = frameOf(settings);
  const opaque =
    format === 'jpeg' ||
    settings.paper !== 'original' ||
    isPadded(frameFor(item, frame)) ||
    (frame.fit === 'pad' && frame.subject === 'signature');
  const formatIsOurs =
    ['auto', 'keep'].includes(settings.format) && !outputOf(settings).paged;
  const losses: [OutputNote, boolean][] = [
    ['firstFrame', facts.animated],
    ['whiteBackground', item.transparent && opaque],
    ['fromHeic', facts.format === 'heic'],
    ['fromWebp', facts.format === 'webp' && format !== 'webp' && formatIsOurs],
    ['nowLossy', cleaning && facts.lossless && format === 'webp'],
    ['pixelsNotKept', settings.keepPixels],
  ];
  return losses.filter(([, applies]) => applies).map(([note]) => note);
};

/** The last place where a picture's settings are read. */
export const recipeFor = (
  item: SourceImage,
  action: JobAction,
  jobSettings: ChosenSettings,
  { share = null, encodesWebp = true }: Circumstances = {},
): Recipe => {
  const settings = settingsOf(jobSettings, item);
  const { uri, facts, edit, width, height } = item;
  const { transparent, probe } = item;
  // A lossless source's weight tells of what its covers hide, so it steers nothing.
  const hidesWeight = facts.lossless && edit.covers.length > 0;
  const pictureBytes = hidesWeight ? limits.sourceBytes : item.pictureBytes;
  const { paper } = settings;
  const { paged } = outputOf(settings);
  const cleaning = action === 'clean';
  const planned = plannedFormat(item, settings, encodesWebp);
  const format = planned ?? 'png';
  const kind = cleaning ? kinds.photo : kindOf(item, format, settings);
  const frame = frameOf(settings);
  const shares = sharesLimit(item, jobSettings);
  const limit = shares ? share : limitOf(settings);
  const sizing = sizings[settings.resize];
  const original = keepsOriginal(item, settings, { cleaning, encodesWebp });
  const mayShrink = sizing !== 'fixed' && (!!limit || kind === kinds.graphic);
  const whereShrunk = kind.holdsText || paged ? 'always' : 'ifTiny';

  return {
    picture: {
      ...{ uri, facts, edit, width, height },
      ...{ transparent, pictureBytes, probe },
    },
    kind,
    frame,
    paper,
    // Portals ask for plain sRGB.
    wideGamut:
      facts.colour === 'profiled' && paper === 'original' && !frame.box,
    format,
    orJpeg: planned === null,
    // Cleaned paper has its contrast, and sharpening it would only cost pixels.
    enhance: settings.enhance && paper === 'original',
    quality: cleaning ? qualities.visuallyLossless : settings.quality,
    limit,
    sharesLimit: shares,
    sizing,
    original,
    staysUnderSource:
      original === 'never' &&
      !cleaning &&
      format === facts.format &&
      pixelCount(frameFor(item, frame).size) <= pixelCount(item),
    judgesText: mayShrink ? whereShrunk : 'never',
    losses: lossesOf(item, settings, format, cleaning),
    privacy: paged ? 'full' : settings.privacy,
    dpi: paged ? null : settings.dpi,
    paged,
  };
};
