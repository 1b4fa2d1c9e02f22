import { phone } from './phone';

/** Lets this many more pictures through, then stalls. Returns what resumes it. */
export const pauseEncoderAfter = (count: number) => {
  let resume = () => {};
  const until = new Promise<void>((resolve) => (resume = resolve));
  phone.encoderPause = { at: phone.encodes.length + count, until };
  return resume;
};
