import type { Step } from '../Scanner/steps';

export interface ZoomSteps {
  zoomIn: Step;
  zoomOut: Step;
}

export const zoomSteps = (
  factor: number,
  zoom: (factor: number) => void,
): ZoomSteps => ({
  zoomIn: {
    name: 'increment',
    label: 'Zoom in',
    keys: ['+', '='],
    take: () => zoom(factor),
  },
  zoomOut: {
    name: 'decrement',
    label: 'Zoom out',
    keys: ['-'],
    take: () => zoom(1 / factor),
  },
});
