'worklet';

import { findHead } from '../compress/findHead';
import { judgeCover } from '../cover/judgeCover';
import type {
  RoutineName,
  RoutineRequest,
  RoutineResult,
} from '../ports/pixelRoutines';
import { indexColours } from './palette/indexColours';
import { surveyPalettes } from './palette/surveyPalettes';
import type { Pixels } from './pixels';
import { measureText } from './text/measureText';

const usesAlpha = ({ data }: Pixels): boolean => {
  let at = 3;
  while (data[at] === 255) at += 4;
  return at < data.length;
};

const byName: {
  [Name in RoutineName]: (
    pixels: Pixels,
    request: RoutineRequest<Name>,
  ) => RoutineResult<Name>;
} = {
  findHead,
  indexColours,
  judgeCover,
  measureText,
  surveyPalettes,
  usesAlpha,
};

export const applyRoutine = <Name extends RoutineName>(
  pixels: Pixels,
  name: Name,
  request: RoutineRequest<Name>,
): RoutineResult<Name> => byName[name](pixels, request);
