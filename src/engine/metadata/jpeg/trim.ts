import type { Piece } from '../bytes';
import { join } from '../bytes';
import { layerSkippers } from '../coding/jpegWalk';
import { cutOff } from '../refusals';
import type { Steps } from '../steps';
import type { Layer } from './layer';
import type { Jpeg } from './read';
import { markers } from './segments';
import type { TrimmedLayer } from './trimLayer';
import { trimLayer } from './trimLayer';

/** Counts every block. Null where the coding cannot be walked. */
export function* trimLayers({
  layers,
  progress,
  closed,
}: Jpeg): Steps<Map<Layer, TrimmedLayer> | null> {
  const skipperFor = layerSkippers();
  const trimmed = new Map<Layer, TrimmedLayer>();
  for (const layer of layers) {
    const { coding, channel, units } = layer;
    if (!coding || !progress.orderly) return null;
    const skip = skipperFor(coding, channel, units);
    const followed = closed || trimmed.size < layers.length - 1;
    trimmed.set(layer, yield* trimLayer(layer, coding, skip, followed));
  }
  return trimmed;
}

/** The file with an end marker after its last block, and all else as it was. */
export function* closeJpeg(bytes: Uint8Array, jpeg: Jpeg): Steps<Uint8Array> {
  const trimmed = yield* trimLayers(jpeg);
  if (!trimmed) throw cutOff();
  const pieces: Piece[] = [];
  let copied = 0;
  let pictureEnd = 0;
  for (const { layer, end } of jpeg.segments) {
    const data = layer && trimmed.get(layer);
    if (!data) continue;
    pieces.push(bytes.subarray(copied, end), join(data.pieces));
    copied = end + layer.coded.length;
    pictureEnd = end + data.usedBytes;
  }
  return join([...pieces, [0xff, markers.end], bytes.subarray(pictureEnd)]);
}
