'worklet';

import { judgeCover } from '../cover/judgeCover';
import { indexColours } from './palette/indexColours';
import { surveyPalettes } from './palette/surveyPalettes';
import type { Pixels } from './pixels';
import { measureText } from './text/measureText';

interface Routines {
  indexColours: typeof indexColours;
  judgeCover: typeof judgeCover;
  surveyPalettes: typeof surveyPalettes;
  measureText: typeof measureText;
}

export type RoutineName = keyof Routines;
export type RoutineResult<Name extends RoutineName> = ReturnType<
  Routines[Name]
>;
export type RoutineRequest<Name extends RoutineName> = Parameters<
  Routines[Name]
>[1];

const byName: {
  [Name in RoutineName]: (
    pixels: Pixels,
    request: RoutineRequest<Name>,
  ) => RoutineResult<Name>;
} = { indexColours, judgeCover, surveyPalettes, measureText };

export const applyRoutine = <Name extends RoutineName>(
  pixels: Pixels,
  name: Name,
  request: RoutineRequest<Name>,
): RoutineResult<Name> => byName[name](pixels, request);
