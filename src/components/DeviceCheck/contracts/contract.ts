import type { Size } from '@/engine/picture';
import type { Device, Raster } from '@/engine/ports';

/** What a check works with. All that it makes here is cleaned up after it. */
export interface Workbench extends Device {
  /** A path in the check's own folder. */
  at(name: string): string;
  removeAfterwards(path: string): void;
  hold(making: Promise<Raster>): Promise<Raster>;
  /** Stores a picture and decodes it, whole unless less is asked for. */
  decoded(bytes: Uint8Array, atLeast?: Size): Promise<Raster>;
}

export interface Check {
  title: string;
  /** What a person must do. Such a check runs only when asked for. */
  instruction?: string;
  appliesTo?(device: Device): boolean;
  /** May give what it measured, a line for each figure. */
  run(bench: Workbench): Promise<string[] | void>;
}

export interface Contract {
  port: string;
  checks: Check[];
}

export const contract = (port: string, checks: Check[]): Contract => ({
  port,
  checks,
});

export type Outcome =
  | { status: 'passed'; figures: string[] }
  | { status: 'skipped' }
  | { status: 'failed'; reason: string };
