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

export const withoutLastZeros = (data: Uint8Array): Uint8Array => {
  let end = data.length;
  while (data[end - 1] === 0) end--;
  // A whole picture can end in a zero or two.
  return data.subarray(0, end + 2);
};

/**
 * Zeros decode as blocks too. They were written over the picture if it then ends
 * among them, or well before its data does.
 */
export const tookZerosForBlocks = (data: Uint8Array, end: number): boolean => {
  if (data.length - end <= slackBytes) return false;
  const { length } = withoutLastZeros(data);
  return length > end + slackBytes
    ? hasBlankStretch(data.subarray(0, end))
    : length + slackBytes < end;
};
