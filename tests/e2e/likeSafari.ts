// Chromium without what Safari lacks, in the page and in its workers.
import type { BrowserContext } from '@playwright/test';

const imageDecoder = `
  delete globalThis.ImageDecoder;
  delete VideoFrame.prototype.rotation;
`;

const webpEncoder = `
  const written = (type) => (type === 'image/webp' ? 'image/png' : type);
  const { convertToBlob } = OffscreenCanvas.prototype;
  OffscreenCanvas.prototype.convertToBlob = function (options) {
    return convertToBlob.call(this, { ...options, type: written(options?.type) });
  };
  if (globalThis.HTMLCanvasElement) {
    const { toDataURL } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toDataURL = function (type, quality) {
      return toDataURL.call(this, written(type), quality);
    };
  }
`;

// iOS 16 has none of these.
const newerCalls = `
  delete StorageManager.prototype.estimate;
  delete FileSystemFileHandle.prototype.createWritable;
  delete ArrayBuffer.prototype.transfer;
  delete Promise.withResolvers;
  delete globalThis.requestIdleCallback;
  delete globalThis.scheduler;
`;

// Before iOS 18, a canvas past 4096 × 4096 stays blank and cannot be encoded.
const largeCanvas = `
  const isDead = ({ width, height }) => width * height > 4096 * 4096;
  const pen = OffscreenCanvasRenderingContext2D.prototype;
  for (const name of ['drawImage', 'fillRect', 'putImageData']) {
    const paint = pen[name];
    pen[name] = function (...values) {
      if (!isDead(this.canvas)) paint.apply(this, values);
    };
  }
  const { convertToBlob } = OffscreenCanvas.prototype;
  OffscreenCanvas.prototype.convertToBlob = async function (options) {
    if (isDead(this)) throw new DOMException('No buffer.', 'EncodingError');
    return convertToBlob.call(this, options);
  };
`;

// A window opens only while a tap is being handled.
const lateWindows = `
  if (globalThis.window) {
    const isInTap = () => window.event?.type === 'click';
    const { open } = window;
    window.open = (...values) => (isInTap() ? open(...values) : null);
    const { click } = HTMLAnchorElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      if (this.target !== '_blank' || isInTap()) click.call(this);
    };
  }
`;

// These two are WebKit on Linux.
const goodFilter = `
  const create = createImageBitmap;
  globalThis.createImageBitmap = (...values) =>
    create(...values.map((one) => (one?.resizeQuality ? { ...one, resizeQuality: 'low' } : one)));
`;

const wideGamut = `
  const { getContext } = OffscreenCanvas.prototype;
  OffscreenCanvas.prototype.getContext = function (kind, options) {
    if (options?.colorSpace === 'display-p3') throw new TypeError('Type error');
    return getContext.call(this, kind, options);
  };
`;

const removals = {
  imageDecoder,
  webpEncoder,
  newerCalls,
  largeCanvas,
  lateWindows,
  goodFilter,
  wideGamut,
};

/** Takes effect from the next page load. */
export const likeSafari = async (
  context: BrowserContext,
  lacking = Object.keys(removals),
) => {
  const prelude = lacking.map((name) => `{${removals[name]}}`).join('');
  await context.addInitScript(prelude);
  await context.route(
    /\/(codec|pixel|vision|writer)-\w+\.js$/,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: prelude + (await response.text()),
      });
    },
  );
};
