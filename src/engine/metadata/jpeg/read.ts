import { u16 } from '../bytes';
import { cutOff, damaged } from '../refusals';
import type { Component, Frame } from './frame';
import { isFrame, readFrame, scanComponents, unitCount } from './frame';
import type { Segment } from './segments';
import { markers, nextSegment } from './segments';
import { quantisationTables } from './tables';

export interface Scan {
  components: Component[];
  /** Units between restart markers; 0 for none. */
  interval: number;
  coded: Uint8Array;
}

export interface Jpeg {
  frame: Frame;
  segments: (Segment & { scan?: Scan })[];
  /** Where the picture ends and any trailer begins. */
  end: number;
}

const walkCoded = (
  bytes: Uint8Array,
  from: number,
): { end: number; restarts: number } => {
  let restarts = 0;
  for (let at = bytes.indexOf(0xff, from); at >= 0;) {
    let next = at + 1;
    let code = bytes[next];
    if (code !== 0) {
      while (code === 0xff) code = bytes[++next];
      if (code === undefined) break;
      if ((code & 0xf8) === 0xd0) restarts++;
      else if (code !== 0) return { end: at, restarts };
    }
    at = bytes.indexOf(0xff, next);
  }
  throw cutOff();
};

/** Walks a JPEG up to its own end marker. */
export const readJpeg = (bytes: Uint8Array): Jpeg => {
  const segments: Jpeg['segments'] = [];
  const scanned = new Set<Component>();
  let frame: Frame | undefined;
  let quantised = false;
  let interval = 0;
  let segment = nextSegment(bytes, 2);
  while (segment.marker !== markers.end) {
    const { marker, body } = segment;
    let next = segment.end;
    let scan: Scan | undefined;
    if (isFrame(marker)) {
      if (frame) throw damaged('it has two headers');
      frame = readFrame(segment);
    } else if (marker === markers.quantisation) {
      quantised ||= quantisationTables(body).length > 0;
    } else if (marker === markers.restartInterval) {
      interval = u16(body, 0);
    } else if (marker === markers.scan) {
      if (!frame || !quantised) throw damaged('its header is missing');
      const components = scanComponents(frame, body);
      const { end, restarts } = walkCoded(bytes, next);
      const units = unitCount(frame, components);
      if (interval > 0 && (restarts + 1) * interval < units) throw cutOff();
      components.forEach((component) => scanned.add(component));
      scan = { components, interval, coded: bytes.subarray(next, end) };
      next = end;
    }
    segments.push({ ...segment, scan });
    segment = nextSegment(bytes, next);
  }
  if (!frame) throw damaged('it holds no picture');
  if (scanned.size < frame.components.length) throw cutOff();
  return { frame, segments, end: segment.end };
};

/** Decoders take colour and orientation only from before the first scan. */
export const leadingSegments = ({ segments }: Jpeg): Segment[] =>
  segments.slice(
    0,
    segments.findIndex(({ scan }) => scan),
  );
