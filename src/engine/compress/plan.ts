import type { PrivacyLevel } from '../model/privacy';
import type { JobAction } from '../model/record';
import type { ChosenSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';
import { longestSide } from '../picture';
import type { ImageFormat } from '../picture';
import { plannedFormat } from './formats';
import { frameFor } from './frame';
import type { Framing } from './frame';
import { keepsOriginal } from './keepsOriginal';
import type { KeepsOriginal } from './keepsOriginal';
import { qualities } from './qualities';
import type { SizeLimit } from './window';

/** Every decision about one picture that is made before it is encoded. */
export interface Plan extends Framing {
  /** Which search makes it; `bilevel` is black and white at one bit a pixel. */
  kind: 'photo' | 'page' | 'graphic' | 'bilevel';
  format: ImageFormat;
  /** Auto may write a JPEG instead. */
  orJpeg: boolean;
  quality: number;
  /** How the dimensions may give way to a target. */
  sizing: 'auto' | 'steps' | 'fixed';
  original: KeepsOriginal;
  paper: ChosenSettings['paper'];
  enhance: boolean;
  privacy: PrivacyLevel;
  dpi: number | null;
  cleaning: boolean;
  forPdf: boolean;
  wideGamut: boolean;
}

/** What one picture is to become. */
export interface CompressRequest {
  item: SourceImage;
  plan: Plan;
  /** Null in Quality mode. */
  limit: SizeLimit | null;
}

const sizings = {
  auto: 'auto',
  none: 'steps',
  longest: 'steps',
  exact: 'fixed',
} as const;

// Screens are narrower than this, and cameras that shoot as tall are wider.
const widestScreen = 1600;

const looksLikeScreenshot = ({ name, facts }: SourceImage): boolean => {
  const shortSide = Math.min(facts.width, facts.height);
  return (
    /screen[ _-]?shot/i.test(name ?? '') ||
    (shortSide <= widestScreen && longestSide(facts) >= 1.9 * shortSide)
  );
};

const kindOf = (
  item: SourceImage,
  format: ImageFormat,
  { paper, targetKB }: ChosenSettings,
): Plan['kind'] => {
  if (paper === 'bw' && format === 'png') return 'bilevel';
  if (item.facts.lossless) return 'graphic';
  if (paper !== 'original' || item.kind === 'scan' || item.edit.corners)
    return 'page';
  return targetKB && looksLikeScreenshot(item) ? 'graphic' : 'photo';
};

export const planPhoto = (
  item: SourceImage,
  action: JobAction,
  settings: ChosenSettings,
  framing = frameFor(item, settings),
): Plan => {
  const cleaning = action === 'clean';
  const forPdf = settings.output === 'pdf';
  const planned = plannedFormat(item, settings);
  const format = planned ?? 'png';
  return {
    ...framing,
    kind:
      cleaning && settings.paper === 'original'
        ? 'photo'
        : kindOf(item, format, settings),
    format,
    orJpeg: planned === null,
    quality: cleaning ? qualities.visuallyLossless : settings.quality,
    sizing: sizings[settings.resize],
    original: keepsOriginal(item, cleaning, settings, framing),
    paper: settings.paper,
    // Cleaned paper has its contrast, and sharpening it would only cost pixels.
    enhance: settings.enhance && settings.paper === 'original',
    privacy: forPdf ? 'full' : settings.privacy,
    dpi: forPdf ? null : settings.dpi,
    cleaning,
    forPdf,
    wideGamut:
      item.facts.colour === 'profiled' && settings.paper === 'original',
  };
};
