import { isFailure, reasonOf, type FailureCode } from '@/engine/failure';
import type { Size } from '@/engine/picture';
import { bufferOf } from '@/engine/metadata/bytes';

export function ensure(holds: unknown, otherwise: string): asserts holds {
  if (!holds) throw new Error(otherwise);
}

export const ensureEqual = <T>(found: T, wanted: T): void => {
  const [got, expected] = [found, wanted].map((each) => JSON.stringify(each));
  ensure(got === expected, `Expected ${expected}, got ${got}.`);
};

export const ensureNear = (
  found: readonly number[],
  wanted: readonly number[],
  tolerance: number,
): void =>
  ensure(
    wanted.every(
      (value, at) => Math.abs((found[at] ?? NaN) - value) <= tolerance,
    ),
    `Expected ${wanted.join(', ')} within ${tolerance}, got ${found.join(', ')}.`,
  );

export const ensureSize = (found: Size, wanted: Size): void =>
  ensureEqual([found.width, found.height], [wanted.width, wanted.height]);

export const ensureBytes = (found: Uint8Array, wanted: Uint8Array): void =>
  ensure(
    bufferOf(found).equals(bufferOf(wanted)),
    `The ${found.length} bytes read are not the ${wanted.length} expected.`,
  );

export const ensureFailure = async (
  work: Promise<unknown>,
  code: FailureCode,
): Promise<void> => {
  const error = await work.then(
    () => 'success',
    (thrown: unknown) => thrown,
  );
  ensure(
    isFailure(error, code),
    `Expected the failure "${code}", got: ${reasonOf(error)}`,
  );
};
