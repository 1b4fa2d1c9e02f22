import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import type { UseWheel } from './useWheel';

const pixelsToDouble = 400;
// A trackpad's pinch arrives as small turns of the wheel with Control held.
const pinchBoost = 6;

export const useWheel: UseWheel = (onZoom, onScroll) => {
  const view = useRef<View>(null);
  const turned = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    const { deltaX, deltaY, ctrlKey, clientX, clientY } = event;
    if (onScroll && !ctrlKey) return onScroll({ x: -deltaX, y: -deltaY });
    const pixels = deltaY * (ctrlKey ? pinchBoost : 1);
    onZoom(2 ** (-pixels / pixelsToDouble), {
      x: clientX - left,
      y: clientY - top,
    });
  });

  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    const turn = (event: WheelEvent) => {
      event.preventDefault();
      turned(event, element.getBoundingClientRect());
    };
    // React's own listener is passive, and could not stop the page from zooming.
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, []);

  return view;
};
