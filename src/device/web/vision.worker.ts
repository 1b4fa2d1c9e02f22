import { expose } from 'comlink';
import type { Edit } from '@/engine/vision/edit';
import type { Search } from '@/engine/vision/search';
import './failureTransfer';
import { editPixels, findInPixels, type OpenCvJs } from './opencvBinding';
import { handOver, type Pixels } from './pixels';
import { siteFolder } from './siteFolder';

declare const importScripts: (url: string) => void;
declare const cv: OpenCvJs & { then(onReady: () => void): void };

let loading: Promise<void> | undefined;

// `cv` resolves to itself for ever, so it cannot be awaited.
const load = () => {
  if (!loading) {
    importScripts(`${siteFolder}/vendor/opencv.js`);
    loading = new Promise((resolve) => cv.then(() => resolve()));
  }
  return loading;
};

const routines = {
  async applyEdit(pixels: Pixels, edit: Edit): Promise<Pixels> {
    await load();
    return handOver(editPixels(cv, pixels, edit));
  },
  async find(pixels: Pixels, kind: Search) {
    await load();
    return findInPixels(cv, pixels, kind);
  },
};

export type VisionWorker = typeof routines;

expose(routines);
