import { Failure } from '../failure';

export const cutOff = (): Failure =>
  new Failure(
    'truncated',
    'The file is cut off: part of the picture is missing.',
  );

export const damaged = (reason: string): Failure =>
  new Failure('corrupt', `The file is damaged: ${reason}.`);

export const unsupported = (kind: string): Failure =>
  new Failure(
    'unsupported',
    `${kind} files are not supported. Use JPEG, PNG or WebP.`,
  );
