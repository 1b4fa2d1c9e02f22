import type { JobSettings } from './settings';

interface OutputKind {
  /** The one file that the pictures are packed into. */
  bundle: { extension: 'zip' | 'pdf'; name: string; mime: string } | null;
  /**
   * Its pictures are drawn on pages and never leave as files. So they have no
   * format to choose, and no orientation, metadata or padding of their own.
   */
  paged: boolean;
  /** What one of its pictures is called. */
  noun: 'photo' | 'page';
  defaultScope: JobSettings['targetScope'];
}

/** All that differs between separate files, a ZIP and a PDF. */
const outputKinds: Record<JobSettings['output'], OutputKind> = {
  files: { bundle: null, paged: false, noun: 'photo', defaultScope: 'each' },
  zip: {
    bundle: { extension: 'zip', name: 'photos.zip', mime: 'application/zip' },
    paged: false,
    noun: 'photo',
    defaultScope: 'each',
  },
  pdf: {
    bundle: { extension: 'pdf', name: 'document.pdf', mime: 'application/pdf' },
    paged: true,
    noun: 'page',
    defaultScope: 'whole',
  },
};

export const outputOf = ({ output }: Pick<JobSettings, 'output'>): OutputKind =>
  outputKinds[output];
