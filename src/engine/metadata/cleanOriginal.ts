import type { YieldToUi } from '../pacer';
import type { Orientation } from '../picture';
import { keepOnlyPicture } from './keepOnlyPicture';

export const cleanOriginal = async (
  bytes: Uint8Array,
  {
    orientation,
    yieldToUi,
  }: { orientation?: Orientation; yieldToUi: YieldToUi },
): Promise<Uint8Array | null> => {
  await yieldToUi();
  return keepOnlyPicture(bytes, { orientation });
};
