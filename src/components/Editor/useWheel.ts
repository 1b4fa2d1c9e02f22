import type { RefCallback } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/engine/picture';

export type UseWheel = (
  onZoom: (factor: number, at: Point) => void,
) => RefCallback<View> | undefined;

/** Phones have no wheel. */
export const useWheel: UseWheel = () => undefined;
