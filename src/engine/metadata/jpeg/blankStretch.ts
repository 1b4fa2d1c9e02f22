import type { Layer } from './layer';

const stride = 512;
const blankBytes = 64;
const slackBytes = 16;

/** Zeros, as a lost disk block leaves them and as a flat picture can too. */
export const hasBlankStretch = (coded: Uint8Array): boolean => {
  for (let at = 0; at + blankBytes <= coded.length; at += stride) {
    if (coded[at] === 0 && !coded.subarray(at, at + blankBytes).some(Boolean)) {
      return true;
    }
  }
  return false;
};

/** Only such a layer leaves a hole when lost. The others are often all zeros. */
export const setsColours = ({ coding }: Layer): boolean =>
  coding?.first === 0 && !coding.refines;

const lengthBeforeZeros = (data: Uint8Array): number => {
  let end = data.length;
  while (data[end - 1] === 0) end--;
  return end;
};

/** It leaves two, as a whole picture can end in them. */
export const withoutLastZeros = (data: Uint8Array): Uint8Array =>
  data.subarray(0, lengthBeforeZeros(data) + 2);

/** Zero is the first code of a table, and symbol 0 ends a block. */
const zerosAreFlatBlocks = ({ coding }: Layer): boolean =>
  coding?.blocks.every(({ ac }) => !ac?.[17]) === true;

/**
 * Zeros decode as blocks too. They were written over the picture if they make
 * blocks that no picture has, or if it then does not end where its data does.
 */
export const tookZerosForBlocks = (
  layer: Layer,
  data: Uint8Array,
  end: number,
  endsEarly: boolean,
): boolean => {
  const length = lengthBeforeZeros(data);
  if (length + slackBytes < end && end + slackBytes < data.length) return true;
  const endsWrong = endsEarly || end + slackBytes < length;
  return (
    setsColours(layer) &&
    (endsWrong || !zerosAreFlatBlocks(layer)) &&
    hasBlankStretch(data.subarray(0, end))
  );
};
