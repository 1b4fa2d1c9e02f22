import type { ImageFacts, Orientation, Size } from '../../picture';
import { orientSize } from '../../picture';
import { hasText, textAt, u16, u32, u8 } from '../bytes';
import { neededProfile } from '../icc/read';
import { damaged } from '../refusals';
import type { Box } from './boxes';
import { findBox, metaBoxes } from './boxes';
import { allProperties, itemData, primaryProperties } from './items';

/** By quarter turns anticlockwise: plain, flipped top to bottom, left to right. */
const orientations: Orientation[][] = [
  [1, 8, 3, 6],
  [4, 5, 2, 7],
  [2, 7, 4, 5],
];

// HEIC turns a picture by its own properties; its Exif tag is only a copy.
const orientationOf = (properties: Box[]): Orientation => {
  const turns = (findBox(properties, 'irot')?.[0] ?? 0) & 3;
  const mirror = findBox(properties, 'imir');
  return orientations[mirror ? 1 + (u8(mirror, 0) & 1) : 0]?.[turns] ?? 1;
};

const storedSize = (properties: Box[]): Size => {
  const crop = findBox(properties, 'clap');
  const extent = findBox(properties, 'ispe') ?? new Uint8Array();
  const side = (axis: number): number =>
    crop
      ? Math.round(u32(crop, 8 * axis) / (u32(crop, 8 * axis + 4) || 1))
      : u32(extent, 4 + 4 * axis);
  if (side(0) * side(1) === 0) throw damaged('it states no size');
  return { width: side(0), height: side(1) };
};

// Code points 1 and 2 are sRGB's primaries and "unspecified".
const isProfiled = (colour: Uint8Array): boolean =>
  hasText(colour, 'nclx')
    ? u16(colour, 4) > 2
    : neededProfile(colour.subarray(4), 'rgb') !== null;

const marksAlpha = ({ type, data }: Box): boolean =>
  type === 'auxC' && /auxid:1\0|auxiliary:alpha/.test(textAt(data, 4, 64));

export const inspectHeic = (bytes: Uint8Array): ImageFacts => {
  const meta = metaBoxes(bytes);
  if (itemData(bytes, meta).size === 0) throw damaged('it holds no picture');
  const properties = primaryProperties(meta);
  const orientation = orientationOf(properties);
  const shared = allProperties(meta);
  // A tiled picture may leave its colour to its tiles.
  const colour = findBox([...properties, ...shared], 'colr');
  return {
    format: 'heic',
    ...orientSize(storedSize(properties), orientation),
    orientation,
    hasAlpha: shared.some(marksAlpha),
    animated: false,
    lossless: false,
    colour: colour && isProfiled(colour) ? 'profiled' : 'srgb',
  };
};
