import type { OutputFile } from '../model/outputFile';
import { outputOf } from '../model/outputs';
import type { Problem, Retry } from '../model/remedy';
import type { ChosenSettings, OwnSettings } from '../model/settings';
import { settingsOf } from '../model/sourceItem';
import type { SourceImage } from '../model/sourceItem';
import { longestSide, pixelCount, scaleSize } from '../picture';
import type { Size } from '../picture';
import { kindOf } from '../recipe/kinds';

/** What came of a picture, in a preview or in a job. */
export interface Outcome
  extends Size, Pick<OutputFile, 'mime' | 'bytes' | 'notes'> {
  /** The most bytes that it may have; null without a target. */
  limit: number | null;
}

export interface Remedy {
  kind: Retry['remedy'];
  change: OwnSettings;
}

interface Case extends Outcome {
  item: SourceImage;
  settings: ChosenSettings;
}

/** The most that the lightest JPEG weighs: a photo's by its PNG, a screenshot's by its pixels. */
const lightestJpeg = (png: Outcome): number =>
  Math.max(png.bytes / 4, 0.035 * pixelCount(png));

// Bytes fall at least this fast against the side, on log scales.
const gentlestSlope = 1.3;
// Leaves the search some bytes to spend on quality.
const shareOfLimit = 0.8;

/** An exact size keeps its shape, and with that its framing. */
const smaller = ({ settings, ...outcome }: Case): OwnSettings => {
  if (settings.resize !== 'exact') return { resize: 'auto' };
  const share = (shareOfLimit * (outcome.limit ?? 0)) / outcome.bytes;
  return { ...scaleSize(outcome, share ** (1 / gentlestSlope)), unit: 'px' };
};

// A screenshot's thin, smoothed letters read worst in black and white.
const isPaper = ({ item, settings }: Case): boolean =>
  kindOf(item, 'jpeg', settings).coder !== 'graphic';

/**
 * Only changes that put their problem right on most real pictures, the least loss
 * first. WebP is not among them: at the lowest quality it is as often heavier as lighter.
 */
const offers: Record<Problem, (one: Case) => (Remedy | false)[]> = {
  overTarget: (one) => [
    one.mime === 'image/png' &&
      !one.item.transparent &&
      !outputOf(one.settings).paged &&
      (one.limit ?? 0) >= lightestJpeg(one) && {
        kind: 'jpeg',
        change: { format: 'jpeg' },
      },
    one.settings.resize !== 'auto' && { kind: 'shrink', change: smaller(one) },
  ],
  textTooSmall: (one) => {
    const { resize, longestPx, mode, format, paper } = one.settings;
    const { paged } = outputOf(one.settings);
    if (resize === 'longest' && longestSide(one) === longestPx) {
      const freed = mode === 'target' ? 'auto' : 'none';
      return [{ kind: 'enlarge', change: { resize: freed } }];
    }
    return [
      format !== 'auto' &&
        one.mime !== 'image/png' &&
        !paged &&
        (one.item.facts.format === 'png' || paper === 'bw') && {
          kind: 'png',
          change: { format: 'auto' },
        },
      paper !== 'bw' &&
        (format === 'auto' || paged) &&
        isPaper(one) && { kind: 'bw', change: { paper: 'bw' } },
    ];
  },
  lostTransparency: ({ settings, mime }) => [
    mime === 'image/jpeg' &&
      !outputOf(settings).paged &&
      settings.paper === 'original' &&
      !(settings.resize === 'exact' && settings.fit === 'pad') && {
        kind: 'transparent',
        change: { format: 'auto' },
      },
  ],
};

/** The changes that would put one picture's problem right. `settings` are the job's. */
export const remediesFor = (
  problem: Problem,
  item: SourceImage,
  settings: ChosenSettings,
  outcome: Outcome,
): Remedy[] =>
  offers[problem]({
    ...outcome,
    item,
    settings: settingsOf(settings, item),
  }).filter((remedy) => remedy !== false);
