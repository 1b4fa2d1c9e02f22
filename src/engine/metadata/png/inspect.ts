import type { ImageFacts } from '../../picture';
import { orientSize } from '../../picture';
import { bareExif, orientationIn } from '../exif/tiff';
import { isSrgbCode } from '../icc/isSrgb';
import { damaged } from '../refusals';
import { isIntact } from './chunks';
import type { Png } from './read';
import { pngProfile } from './read';

export const inspectPng = (png: Png): ImageFacts => {
  if (!png.frames.every((chunk) => chunk.cut || isIntact(chunk))) {
    throw damaged('its picture data does not match its checksum');
  }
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
