import { qualities } from '../compress/qualities';
import type { ChosenSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';
import { longestSide } from '../picture';
import type { ImageFormat } from '../picture';

export interface Kind {
  /** What writes it: the device's codec, a choice with palettes, or one bit a pixel. */
  coder: 'codec' | 'graphic' | 'bilevel';
  /** Auto gives up pixels rather than go under this; null for the usual quality. */
  autoQuality: number | null;
  /** An ample limit is split between pixels and quality. */
  splitsAmple: boolean;
  /** It is there to be read. */
  holdsText: boolean;
}

/** All that differs between the kinds of picture. */
export const kinds = {
  photo: {
    coder: 'codec',
    autoQuality: null,
    splitsAmple: true,
    holdsText: false,
  },
  page: {
    coder: 'codec',
    autoQuality: qualities.autoForPages,
    splitsAmple: false,
    holdsText: true,
  },
  graphic: {
    coder: 'graphic',
    autoQuality: null,
    splitsAmple: false,
    holdsText: true,
  },
  bilevel: {
    coder: 'bilevel',
    autoQuality: null,
    splitsAmple: false,
    holdsText: true,
  },
} as const satisfies Record<string, Kind>;

// Screens are narrower than this, and cameras that shoot as tall are wider.
const widestScreen = 1600;

export const looksLikeScreenshot = ({ name, facts }: SourceImage): boolean => {
  const shortSide = Math.min(facts.width, facts.height);
  return (
    /screen[ _-]?shot/i.test(name ?? '') ||
    (shortSide <= widestScreen && longestSide(facts) >= 1.9 * shortSide)
  );
};

export const kindOf = (
  item: SourceImage,
  format: ImageFormat,
  { paper, mode }: ChosenSettings,
): Kind => {
  if (paper === 'bw' && format === 'png') return kinds.bilevel;
  if (item.facts.lossless || format === 'png') return kinds.graphic;
  if (paper !== 'original' || item.kind === 'scan' || item.edit.corners) {
    return kinds.page;
  }
  return mode === 'target' && looksLikeScreenshot(item)
    ? kinds.graphic
    : kinds.photo;
};
