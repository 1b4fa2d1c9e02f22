import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { nextRotation } from '@/engine/crop/editRules';
import type { Corners, Rotation } from '@/engine/picture';
import { rotateCorners } from '@/engine/scan';

export interface CornerEdit {
  /** As they stand on the screen, in the rotated picture. */
  onScreen: SharedValue<Corners>;
  rotation: Rotation;
  rotate(): void;
  /** These two are in terms of the upright picture. */
  read(): Corners;
  place(corners: Corners): void;
}

export const useCornerEdit = (
  start: Corners,
  startRotation: Rotation,
): CornerEdit => {
  const [rotation, setRotation] = useState(startRotation);
  const onScreen = useSharedValue(rotateCorners(start, startRotation));
  return {
    onScreen,
    rotation,
    rotate: () => {
      scheduleOnUI(() => {
        'worklet';
        onScreen.set(rotateCorners(onScreen.get(), 90));
      });
      setRotation((now) => nextRotation[now]);
    },
    read: () => rotateCorners(onScreen.get(), (360 - rotation) % 360),
    place: (corners) => onScreen.set(rotateCorners(corners, rotation)),
  };
};
