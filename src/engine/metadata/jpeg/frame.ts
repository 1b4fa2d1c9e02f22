import type { Size } from '../../picture';
import { sum, u16, u8 } from '../bytes';
import { damaged, unsupported } from '../refusals';
import type { Segment } from './segments';
import { markers } from './segments';

export interface Component {
  id: number;
  across: number;
  down: number;
  /** The slot of its quantisation table. */
  quantisation: number;
}

export interface Frame extends Size {
  progressive: boolean;
  arithmetic: boolean;
  components: Component[];
}

const supportedFrames = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];

export const isFrame = (marker: number): boolean =>
  (marker & 0xf0) === 0xc0 &&
  marker !== markers.huffman &&
  marker !== markers.arithmetic;

export const readFrame = ({ marker, body }: Segment): Frame => {
  const count = u8(body, 5);
  if (body.length < 6 + 3 * count) throw damaged('its header is incomplete');
  if (!supportedFrames.includes(marker) || body[0] !== 8) {
    throw unsupported('Lossless, hierarchical and 12-bit JPEG');
  }
  const components = Array.from({ length: count }, (_, index) => ({
    id: u8(body, 6 + 3 * index),
    across: u8(body, 7 + 3 * index) >> 4,
    down: u8(body, 7 + 3 * index) & 15,
    quantisation: u8(body, 8 + 3 * index),
  }));
  const sound = components.every(({ across, down, quantisation }) =>
    [across, down, quantisation + 1].every((n) => n >= 1 && n <= 4),
  );
  if (!sound || ![1, 3, 4].includes(count)) {
    throw damaged('its colour channels make no sense');
  }
  const [width, height] = [u16(body, 3), u16(body, 1)];
  if (width === 0 || height === 0) throw damaged('it states no size');
  return {
    width,
    height,
    progressive: (marker & 3) === 2,
    arithmetic: marker > 0xc8,
    components,
  };
};

/** The frame's components that a layer's header names, in the layer's order. */
export const layerComponents = (
  frame: Frame,
  header: Uint8Array,
): Component[] => {
  const count = u8(header, 0);
  const named: Component[] = [];
  for (let index = 0; index < count; index++) {
    // Some writers give every component the same number.
    const component = frame.components.find(
      (each) => each.id === header[1 + 2 * index] && !named.includes(each),
    );
    if (component) named.push(component);
  }
  if (count === 0 || named.length < count || header.length < 4 + 2 * count) {
    throw damaged('its picture data does not match its header');
  }
  return named;
};

/** How many minimum coded units a layer of these components holds. */
export const unitCount = (frame: Frame, named: Component[]): number => {
  const along = (side: 'across' | 'down', pixels: number): number => {
    const most = Math.max(...frame.components.map((each) => each[side]));
    const own = named.length === 1 ? sum(named.map((c) => c[side])) : 1;
    return Math.ceil((pixels * own) / (8 * most));
  };
  return along('across', frame.width) * along('down', frame.height);
};
