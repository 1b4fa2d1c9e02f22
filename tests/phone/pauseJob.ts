import { files } from '@/device/files';
import { phone } from './phone';

const { write } = files;

// At the storage, since a preview may have encoded a result ahead of its job.
files.write = async (path, bytes) => {
  const isResult = /^jobs\/[^/]+\/[^.]+\.(jpg|png|webp)$/.test(path);
  if (isResult && phone.jobPause.after-- <= 0) await phone.jobPause.until;
  return write(path, bytes);
};

/** Lets this many more results through, then stalls. Returns what resumes it. */
export const pauseJobAfter = (count: number) => {
  let resume = () => {};
  const until = new Promise<void>((resolve) => (resume = resolve));
  phone.jobPause = { after: count, until };
  return resume;
};
