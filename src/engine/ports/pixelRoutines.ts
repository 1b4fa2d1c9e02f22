import type { Point, Rect, Size } from '../picture';

export interface IndexedPicture extends Size {
  depth: number;
  /** Red, green, blue and alpha of each colour. */
  palette: number[][];
  /** The rows, deflated. */
  data: Uint8Array;
  /** Every pixel has its own colour. */
  lossless: boolean;
}

/** What a palette of this many colours is expected to give. */
export interface Forecast {
  colours: number;
  bytes: number;
  /** The mean squared distance of a pixel from its colour, edges counting less. */
  error: number;
}

export interface PaletteSurvey {
  /** From the fewest colours up. */
  forecasts: Forecast[];
  /** The mean squared step from a pixel to the next. */
  detail: number;
}

export interface TextMeasure {
  /** The distance in pixels between its closer strokes; 0 without text. */
  pitch: number;
  /** Between the strokes and their ground, of 255. */
  contrast: number;
  /** The share of the picture's sharp detail that is text. */
  share: number;
}

/** What each routine is asked, beside the pixels, and what it answers. */
interface Routines {
  findHead: [undefined, (Rect & { sure: boolean }) | null];
  indexColours: [colours: number | 'blackAndWhite', IndexedPicture];
  judgeCover: [outline: Point[], 'solid' | 'shows' | 'tooSmall'];
  measureText: [undefined, TextMeasure];
  surveyPalettes: [undefined, PaletteSurvey];
  usesAlpha: [undefined, boolean];
}

export type RoutineName = keyof Routines;
export type RoutineRequest<Name extends RoutineName> = Routines[Name][0];
export type RoutineResult<Name extends RoutineName> = Routines[Name][1];
