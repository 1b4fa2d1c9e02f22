import type { ImageFacts } from '../picture';
import { inspectHeic } from './heic/inspect';
import { inspectJpeg } from './jpeg/inspect';
import { inspectPng } from './png/inspect';
import { formatOf } from './sniff';
import { inspectWebp } from './webp/inspect';

const inspectors = {
  jpeg: inspectJpeg,
  png: inspectPng,
  webp: inspectWebp,
  heic: inspectHeic,
};

/** Throws the failures `empty`, `unsupported`, `truncated` and `corrupt`. */
export const inspectImage = (bytes: Uint8Array): ImageFacts =>
  inspectors[formatOf(bytes)](bytes);
