import type { UseWheel } from './useWheel';

const pixelsToDouble = 400;
// A trackpad's pinch arrives as small turns of the wheel with Control held.
const pinchBoost = 6;

export const useWheel: UseWheel = (onZoom) => (view: unknown) => {
  if (!(view instanceof HTMLElement)) return;
  const turn = (event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    const pixels = event.deltaY * (event.ctrlKey ? pinchBoost : 1);
    onZoom(2 ** (-pixels / pixelsToDouble), {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  };
  // React's own listener is passive, and could not stop the page from zooming.
  view.addEventListener('wheel', turn, { passive: false });
  return () => view.removeEventListener('wheel', turn);
};
