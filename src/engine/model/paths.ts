import type { SourceFormat } from '../picture';

export const jobsFolder = 'jobs';

/** Pictures made only to be shown. No record names them. */
export const previewsFolder = 'previews';

export const jobFolder = (jobId: string): string => `${jobsFolder}/${jobId}`;

/** Stored files are named by id, so no text of the user's reaches a path. */
export const jobFile = (jobId: string, id: string, extension: string): string =>
  `${jobFolder(jobId)}/${id}.${extension}`;

export const extensionOf = (format: SourceFormat): string =>
  format === 'jpeg' ? 'jpg' : format;
