import type { ImageFacts } from '../../picture';
import { orientSize } from '../../picture';
import { u32 } from '../bytes';
import { checksumOf } from '../coding/checksum';
import { bareExif, orientationIn } from '../exif/tiff';
import { isSrgbCode } from '../icc/isSrgb';
import { damaged } from '../refusals';
import type { Steps } from '../steps';
import type { Png } from './read';
import { pngProfile } from './read';

export function* assertPixelsIntact({ frames }: Png): Steps {
  for (const { whole } of frames.filter(({ cut }) => !cut)) {
    const checksum = yield* checksumOf(whole.subarray(4, -4));
    if (checksum !== u32(whole, whole.length - 4)) {
      throw damaged('its picture data does not match its checksum');
    }
  }
}

export const inspectPng = (png: Png): ImageFacts => {
  const exif = png.chunks.find(({ type }) => type === 'eXIf');
  const orientation = orientationIn(exif && bareExif(exif.data));
  const code = png.setting('cICP', 4);
  const profiled = code ? !isSrgbCode(code.data) : pngProfile(png) !== null;
  return {
    format: 'png',
    ...orientSize(png, orientation),
    orientation,
    hasAlpha: png.colourType >= 4 || png.transparency !== undefined,
    animated: png.animation !== undefined,
    lossless: true,
    colour: profiled ? 'profiled' : 'srgb',
  };
};
