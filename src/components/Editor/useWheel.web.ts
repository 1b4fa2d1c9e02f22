import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import type { UseWheel } from './useWheel';

const pixelsToDouble = 400;
// A trackpad's pinch arrives as small turns of the wheel with Control held.
const pinchBoost = 6;

export const useWheel: UseWheel = (onZoom) => {
  const view = useRef<View>(null);
  const zoom = useEffectEvent(onZoom);

  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    const turn = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.ctrlKey ? pinchBoost : 1);
      zoom(2 ** (-pixels / pixelsToDouble), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    // React's own listener is passive, and could not stop the page from zooming.
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, []);

  return view;
};
