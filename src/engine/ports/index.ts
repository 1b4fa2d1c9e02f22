import type { Codec } from './codec';
import type { Exporter } from './exporter';
import type { Files, KeyValueStore } from './files';
import type { PdfRenderer } from './pdfRenderer';
import type { Picker } from './picker';
import type { PixelWorker } from './pixelWorker';
import type { TextReader } from './textReader';
import type { Vision } from './vision';

export type * from './codec';
export type * from './exporter';
export type * from './files';
export type * from './pdfRenderer';
export type * from './picker';
export type * from './pixelWorker';
export type * from './textReader';
export type * from './vision';

export interface Device {
  files: Files;
  codec: Codec;
  vision: Vision;
  pixelWorker: PixelWorker;
  textReader: TextReader;
  pdfRenderer: PdfRenderer;
  picker: Picker;
  exporter: Exporter;
  store: KeyValueStore;
  newId(): string;
}
