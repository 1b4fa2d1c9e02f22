export type FailureCode =
  | 'unsupported'
  | 'empty'
  | 'truncated'
  | 'corrupt'
  | 'overLimit'
  | 'outOfMemory'
  | 'diskFull'
  | 'missing'
  | 'leak'
  | 'badOutput'
  | 'cancelled';

/** An error whose message is a sentence written for the user. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
  ) {
    super(message);
  }
}

export const isFailure = (
  error: unknown,
  ...codes: FailureCode[]
): error is Failure => error instanceof Failure && codes.includes(error.code);

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const diskFull = (): Failure =>
  new Failure('diskFull', 'The storage is full. Free some space and retry.');

export const missingFile = (): Failure =>
  new Failure('missing', 'The system removed this file to free space.');

export const undecodable = (): Failure =>
  new Failure('corrupt', 'The picture data is damaged and cannot be read.');

export const outOfMemory = (): Failure =>
  new Failure('outOfMemory', 'There is not enough memory for this picture.');

export const cancelled = (): Failure => new Failure('cancelled', 'Cancelled.');

export const copyIsGone = (): Failure =>
  new Failure(
    'missing',
    'The app no longer has its copy of this picture. Pick it again.',
  );

// React Native's AbortSignal has no throwIfAborted.
export const throwIfCancelled = (signal: AbortSignal): void => {
  if (signal.aborted) throw cancelled();
};
