import type { Frame } from '../compress/frame';
import type { Sizing } from '../compress/sizing';
import type { SizeLimit } from '../compress/window';
import type { OutputNote } from '../model/outputFile';
import type { PrivacyLevel } from '../model/privacy';
import type { Picture, SourceImage } from '../model/sourceItem';
import type { ImageFormat, Size } from '../picture';
import type { Kind } from './kinds';

/** The source, as edited. */
export type RecipePicture = Picture &
  Size &
  Pick<SourceImage, 'transparent' | 'pictureBytes' | 'probe'>;

/**
 * When the source's coded pixels are kept rather than encoded again. `ifFits`
 * keeps them under a limit without trying, and otherwise as `ifSmaller`.
 */
export type KeepsOriginal = 'never' | 'ifSmaller' | 'ifFits' | 'always';

/** Every decision about one picture, as plain data. Equal recipes give the same file. */
export interface Recipe {
  picture: RecipePicture;
  kind: Kind;
  frame: Frame;
  paper: 'original' | 'white' | 'bw';
  wideGamut: boolean;
  format: ImageFormat;
  /** Auto may write a JPEG instead. */
  orJpeg: boolean;
  enhance: boolean;
  /** Used where there is no limit. */
  quality: number;
  limit: SizeLimit | null;
  /** The limit is its share of one on the whole. */
  sharesLimit: boolean;
  sizing: Sizing;
  original: KeepsOriginal;
  /** Neither its format nor its size gives it cause to outweigh its source. */
  staysUnderSource: boolean;
  /** Whether its text is judged: a photo's only if it ends tiny. */
  judgesText: 'never' | 'ifTiny' | 'always';
  /** What encoding it again does to it. */
  losses: OutputNote[];
  privacy: PrivacyLevel;
  dpi: number | null;
  /** It goes onto a page, which holds fewer codings and is padded as a whole. */
  paged: boolean;
}

export const recipeKey = (recipe: Recipe): string => JSON.stringify(recipe);
