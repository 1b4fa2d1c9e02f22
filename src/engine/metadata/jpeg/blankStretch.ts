const stride = 512;
const blankBytes = 64;

/** Zeros, as a lost disk block leaves them and as a flat picture can too. */
export const hasBlankStretch = (coded: Uint8Array): boolean => {
  for (let at = 0; at + blankBytes <= coded.length; at += stride) {
    if (coded[at] === 0 && !coded.subarray(at, at + blankBytes).some(Boolean)) {
      return true;
    }
  }
  return false;
};
