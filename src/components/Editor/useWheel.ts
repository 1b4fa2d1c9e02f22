import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/engine/picture';

/** Gives the ref of the view that the wheel zooms; or scrolls, if it can, unless Control is held. */
export type UseWheel = (
  onZoom: (factor: number, at: Point) => void,
  onScroll?: (by: Point) => void,
) => RefObject<View | null>;

/** Phones have no wheel. */
export const useWheel: UseWheel = () => useRef(null);
