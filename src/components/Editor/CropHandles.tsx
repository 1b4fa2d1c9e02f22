import type { ReactNode } from 'react';
import { CropHandle } from './CropHandle';
import type { CropFrame } from './useCropFrame';

// The corners come last, to lie above the sides.
const handles = [
  ['Top side', { x: 0, y: -1 }],
  ['Right side', { x: 1, y: 0 }],
  ['Bottom side', { x: 0, y: 1 }],
  ['Left side', { x: -1, y: 0 }],
  ['Top left corner', { x: -1, y: -1 }],
  ['Top right corner', { x: 1, y: -1 }],
  ['Bottom right corner', { x: 1, y: 1 }],
  ['Bottom left corner', { x: -1, y: 1 }],
] as const;

export const CropHandles = ({ frame }: { frame: CropFrame }): ReactNode =>
  handles.map(([name, grip]) => (
    <CropHandle key={name} {...{ name, grip, frame }} />
  ));
