import { wrap, type Remote } from 'comlink';
import pLimit from 'p-limit';
import type { VisionWorker } from './vision.worker';

interface Member {
  worker: Worker;
  routines: Remote<VisionWorker>;
  retirement?: ReturnType<typeof setTimeout>;
}

const inTurn = pLimit(Math.min(navigator.hardwareConcurrency, 4));
// OpenCV's heap never shrinks, so only ending its worker gives the memory back.
const spareForMs = 60_000;

const idle: Member[] = [];

const start = (): Member => {
  const worker = new Worker(new URL('./vision.worker', window.location.href));
  return { worker, routines: wrap<VisionWorker>(worker) };
};

const retire = (member: Member): void => {
  if (idle.length === 1) return;
  idle.splice(idle.indexOf(member), 1);
  member.worker.terminate();
};

/** Lends a worker. Another starts, and loads OpenCV, only while all are busy. */
export const withVisionWorker = <Result>(
  work: (routines: Remote<VisionWorker>) => Promise<Result>,
): Promise<Result> =>
  inTurn(async () => {
    const member = idle.pop() ?? start();
    clearTimeout(member.retirement);
    try {
      return await work(member.routines);
    } finally {
      idle.push(member);
      member.retirement = setTimeout(() => retire(member), spareForMs);
    }
  });
