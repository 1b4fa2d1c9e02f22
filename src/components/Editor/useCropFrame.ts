import { useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { placementOf, viewOf } from '@/engine/crop/viewport';
import type { Placement, Scene } from '@/engine/crop/viewport';
import type { Rect } from '@/engine/picture';
import { cropWords } from './cropWords';

/** Its functions are worklets, but for `step`. */
export interface CropFrame {
  /** In fractions of the picture as it is turned on screen. */
  crop: SharedValue<Rect>;
  placement: DerivedValue<Placement>;
  /** From 0 at rest to 1 under a finger. */
  activity: SharedValue<number>;
  /** Keeps the picture still while a handle moves, and gives where it stands. */
  hold: () => Rect;
  wake: () => void;
  /** Ends a change: the frame fills the stage again, and the crop is reported. */
  settle: () => void;
  /** Makes, settles and announces a change, which must be a worklet. */
  step: (change: (crop: Rect) => Rect) => void;
}

const timing = { duration: 240 };

const announce = (crop: Rect) =>
  AccessibilityInfo.announceForAccessibility(cropWords(crop));

export const useCropFrame = (
  scene: Scene,
  start: Rect,
  onCrop: (crop: Rect) => void,
): CropFrame => {
  const crop = useSharedValue(start);
  const heldView = useSharedValue(start);
  const heldShare = useSharedValue(0);
  const activity = useSharedValue(0);

  useLayoutEffect(() => {
    crop.set(start);
    heldShare.set(0);
  }, [crop, heldShare, start]);

  const view = () => {
    'worklet';
    const held = { view: heldView.get(), share: heldShare.get() };
    return viewOf(scene, crop.get(), held);
  };
  const placement = useDerivedValue(() => {
    const held = { view: heldView.get(), share: heldShare.get() };
    return placementOf(scene, crop.get(), viewOf(scene, crop.get(), held));
  });

  const wake = () => {
    'worklet';
    activity.set(withTiming(1, timing));
  };
  const hold = () => {
    'worklet';
    const still = view();
    heldView.set(still);
    heldShare.set(1);
    return placementOf(scene, crop.get(), still).picture;
  };
  const settle = () => {
    'worklet';
    heldShare.set(withTiming(0, timing));
    activity.set(withTiming(0, timing));
    scheduleOnRN(onCrop, crop.get());
  };
  // A write from JavaScript's thread is only queued, and could not be read back.
  const step: CropFrame['step'] = (change) =>
    scheduleOnUI(() => {
      'worklet';
      crop.set(change(crop.get()));
      settle();
      scheduleOnRN(announce, crop.get());
    });
  return { crop, placement, activity, hold, wake, settle, step };
};
