'worklet';

import type { ColorConversionCodes } from 'react-native-fast-opencv';
import { applyRoutine } from '@/engine/graphics/routines';
import type { Size } from '@/engine/picture';
import type {
  RoutineName,
  RoutineRequest,
  RoutineResult,
} from '@/engine/ports/pixelRoutines';
import { toEightBits } from './opencv/binding';
import type { PatchedOpenCv } from './opencv/routines';

interface PngFile extends Size {
  path: string;
  sixteenBits: boolean;
  /** One channel, which OpenCV does not widen as it does grey with alpha. */
  grey: boolean;
}

// The second takes three channels as well as four.
const COLOR_GRAY2RGBA = 9 as ColorConversionCodes;
const COLOR_BGRA2RGBA = 5 as ColorConversionCodes;

const rgbaOf = (library: PatchedOpenCv, png: PngFile): Uint8Array => {
  try {
    const image = library.readMatFromFile(png.path);
    if (png.sixteenBits) toEightBits(library, image);
    const code = png.grey ? COLOR_GRAY2RGBA : COLOR_BGRA2RGBA;
    library.invoke('cvtColor', image, image, code);
    return library.matToBuffer(image, 'uint8').buffer;
  } finally {
    library.clearBuffers();
  }
};

export const applyToPng = <Name extends RoutineName>(
  library: PatchedOpenCv,
  png: PngFile,
  name: Name,
  request: RoutineRequest<Name>,
): RoutineResult<Name> =>
  applyRoutine(
    { data: rgbaOf(library, png), width: png.width, height: png.height },
    name,
    request,
  );
