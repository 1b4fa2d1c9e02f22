import { isFailure } from '../../failure';
import { cutOff, damaged } from '../refusals';
import type { Frame } from './frame';
import { isFrame, readFrame } from './frame';
import type { Layer } from './layer';
import { readLayer } from './layer';
import { Progress } from './progress';
import type { Segment } from './segments';
import { markers, nextSegment } from './segments';
import { TableSlots } from './tables';

export interface Jpeg {
  frame: Frame;
  segments: (Segment & { tables?: Uint8Array[]; layer?: Layer })[];
  layers: Layer[];
  usedTables: Set<Uint8Array>;
  progress: Progress;
  /** It has its end marker. Without one, only its blocks tell if it is whole. */
  closed: boolean;
  /** Where the picture ends and any trailer begins. */
  end: number;
}

/** What follows the last layer up to the end marker; none if that is missing. */
const closingSegments = (bytes: Uint8Array, from: number): Segment[] => {
  const segments: Segment[] = [];
  try {
    for (let end = from; ;) {
      const segment = nextSegment(bytes, end);
      segments.push(segment);
      if (segment.marker === markers.end) return segments;
      if (segment.marker < markers.jfif) return [];
      end = segment.end;
    }
  } catch (error) {
    if (isFailure(error, 'truncated', 'corrupt')) return [];
    throw error;
  }
};

/** Reads a JPEG's structure, up to the layer that completes its picture. */
export const readJpeg = (bytes: Uint8Array): Jpeg => {
  const segments: Jpeg['segments'] = [];
  const tables = new TableSlots();
  let picture: Pick<Jpeg, 'frame' | 'progress'> | undefined;
  let end = 2;
  while (!picture?.progress.complete) {
    const segment = nextSegment(bytes, end);
    if (segment.marker === markers.end) break;
    let layer: Layer | undefined;
    if (isFrame(segment.marker)) {
      if (picture) throw damaged('it has two headers');
      const frame = readFrame(segment);
      picture = { frame, progress: new Progress(frame) };
    } else if (segment.marker === markers.layer) {
      if (!picture) throw damaged('its header is missing');
      layer = readLayer(
        bytes,
        segment,
        picture.frame,
        tables,
        picture.progress,
      );
    }
    segments.push({ ...segment, tables: tables.define(segment), layer });
    end = segment.end + (layer?.coded.length ?? 0);
  }
  if (!picture) throw damaged('it holds no picture');
  const { frame, progress } = picture;
  if (!frame.components.every((each) => progress.hasBegun(each)))
    throw cutOff();
  const closing = closingSegments(bytes, end);
  return {
    ...picture,
    segments: [...segments, ...closing],
    layers: segments.flatMap(({ layer }) => layer ?? []),
    usedTables: tables.used,
    closed: closing.length > 0,
    end: closing[closing.length - 1]?.end ?? end,
  };
};

/** Decoders take colour and orientation only from before the first layer. */
export const leadingSegments = ({ segments }: Jpeg): Segment[] =>
  segments.slice(
    0,
    segments.findIndex(({ layer }) => layer),
  );
