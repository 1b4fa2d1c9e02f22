import { u16 } from '../bytes';
import { cutOff, damaged } from '../refusals';
import type { Component, Frame } from './frame';
import { isFrame, readFrame, scanComponents, unitCount } from './frame';
import { holdsAllBlocks } from './huffmanWalk';
import { samsungTrailerStart } from './samsungTrailer';
import type { Segment } from './segments';
import { isRestart, markers, nextSegment } from './segments';
import { quantisationTables } from './tables';

export interface Scan {
  components: Component[];
  /** Units between restart markers; 0 for none. */
  interval: number;
  coded: Uint8Array;
  /** A marker follows it. */
  closed: boolean;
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
): { end: number; restarts: number; closed: boolean } => {
  let restarts = 0;
  for (let at = bytes.indexOf(0xff, from); at >= 0;) {
    let next = at + 1;
    let code = bytes[next];
    if (code !== 0) {
      while (code === 0xff) code = bytes[++next];
      if (code === undefined) return { end: at, restarts, closed: false };
      if (isRestart(code)) restarts++;
      else if (code !== 0) return { end: at, restarts, closed: true };
    }
    at = bytes.indexOf(0xff, next);
  }
  return { end: bytes.length, restarts, closed: false };
};

const readScan = (
  bytes: Uint8Array,
  header: Segment,
  frame: Frame,
  interval: number,
): Scan => {
  const components = scanComponents(frame, header.body);
  const { end, restarts, closed } = walkCoded(bytes, header.end);
  const units = unitCount(frame, components);
  if (interval > 0 && (restarts + 1) * interval < units) throw cutOff();
  const coded = bytes.subarray(header.end, end);
  return { components, interval, coded, closed };
};

const readSegments = (bytes: Uint8Array): Jpeg => {
  const segments: Jpeg['segments'] = [];
  let frame: Frame | undefined;
  let quantised = false;
  let interval = 0;
  let end = 2;
  for (let more = true; more;) {
    const segment = nextSegment(bytes, end);
    const { marker, body } = segment;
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
      scan = readScan(bytes, segment, frame, interval);
    }
    segments.push({ ...segment, scan });
    end = segment.end + (scan?.coded.length ?? 0);
    more = scan ? scan.closed : marker !== markers.end;
  }
  if (!frame) throw damaged('it holds no picture');
  return { frame, segments, end };
};

/** Walks a JPEG up to its own end marker. */
export const readJpeg = (bytes: Uint8Array): Jpeg => {
  const trailer = samsungTrailerStart(bytes);
  const jpeg = readSegments(bytes.subarray(0, trailer));
  const scans = jpeg.segments.flatMap(({ scan }) => scan ?? []);
  const scanned = new Set(scans.flatMap(({ components }) => components));
  if (scanned.size < jpeg.frame.components.length) throw cutOff();
  const open = scans.find(({ closed }) => !closed);
  // Samsung's panoramas are whole, yet run into their trailer with no end marker.
  const whole =
    !open ||
    (trailer !== undefined &&
      jpeg.frame.coding === 'sequential' &&
      (open.interval > 0 || holdsAllBlocks(jpeg)));
  if (!whole) throw cutOff();
  return jpeg;
};

/** Decoders take colour and orientation only from before the first scan. */
export const leadingSegments = ({ segments }: Jpeg): Segment[] =>
  segments.slice(
    0,
    segments.findIndex(({ scan }) => scan),
  );
