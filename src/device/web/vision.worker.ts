import { expose, transfer } from 'comlink';
import { findPage } from '@/engine/vision/detect/findPage';
import { applyEdit, type Edit } from '@/engine/vision/edit';
import './failureTransfer';
import { withOpenCvJs, type OpenCvJs } from './opencvBinding';

declare const importScripts: (url: string) => void;
declare const cv: OpenCvJs & { then(onReady: () => void): void };

let loading: Promise<void> | undefined;

// `cv` resolves to itself for ever, so it cannot be awaited.
const load = () => {
  if (!loading) {
    importScripts('/vendor/opencv.js');
    loading = new Promise((resolve) => cv.then(() => resolve()));
  }
  return loading;
};

const routines = {
  async applyEdit(pixels: ImageData, mayBeTransparent: boolean, edit: Edit) {
    await load();
    const { width, height, colorSpace } = pixels;
    return withOpenCvJs(cv, pixels, (binding, image) => {
      const picture = { image, width, height, mayBeTransparent };
      const result = applyEdit(binding, picture, edit);
      const data = new Uint8ClampedArray(binding.samples(result.image));
      return transfer(
        new ImageData(data, result.width, result.height, { colorSpace }),
        [data.buffer],
      );
    });
  },
  async findPage(pixels: ImageData) {
    await load();
    const { width, height } = pixels;
    return withOpenCvJs(cv, pixels, (binding, image) =>
      findPage(binding, { image, width, height, mayBeTransparent: false }),
    );
  },
};

export type VisionWorker = typeof routines;

expose(routines);
