import { AccessibilityInfo, type ViewProps } from 'react-native';
import type { Point } from '@/engine/picture';

/** A step that can be taken without dragging. */
export interface Step {
  name: string;
  label: string;
  keys: string[];
  take(): void;
}

interface KeyPress {
  key: string;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  preventDefault(): void;
}

const directions = [
  { name: 'left', key: 'ArrowLeft', x: -1, y: 0 },
  { name: 'right', key: 'ArrowRight', x: 1, y: 0 },
  { name: 'up', key: 'ArrowUp', x: 0, y: -1 },
  { name: 'down', key: 'ArrowDown', x: 0, y: 1 },
];

export const moveSteps = (length: number, move: (by: Point) => void): Step[] =>
  directions.map(({ name, key, x, y }) => ({
    name,
    label: `Move ${name}`,
    keys: [key],
    take: () => move({ x: x * length, y: y * length }),
  }));

/** Offers the steps as a screen reader's actions on phones, and as keys in a browser. */
export const stepProps = (
  steps: Step[],
): ViewProps & { onKeyDown(press: KeyPress): void } => ({
  accessible: true,
  tabIndex: 0,
  accessibilityActions: steps.map(({ name, label }) => ({ name, label })),
  onAccessibilityAction: ({ nativeEvent }) =>
    steps.find(({ name }) => name === nativeEvent.actionName)?.take(),
  onKeyDown: (press) => {
    const step = steps.find(({ keys }) => keys.includes(press.key));
    if (!step || press.ctrlKey || press.metaKey || press.altKey) return;
    press.preventDefault();
    step.take();
  },
});

export const placeWords = ({ x, y }: Point): string =>
  `${Math.round(x * 100)}% from the left, ${Math.round(y * 100)}% from the top`;

export const announcePlace = (point: Point): void =>
  AccessibilityInfo.announceForAccessibility(placeWords(point));
