import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { uncroppedSize } from '@/engine/crop/editRules';
import type { SourceImage } from '@/engine/model/sourceItem';
import { longestSide, type Rect } from '@/engine/picture';
import { TurnedImage } from '../Preview/TurnedImage';
import { stepProps } from '../Scanner/steps';
import { cropWords } from './cropWords';
import { layoutSizeOf, transformTo } from './pictureLayout';
import type { CropFrame } from './useCropFrame';
import { usePictureGesture } from './usePictureGesture';
import type { FrameSteps } from './useSteps';
import { useWheel } from './useWheel';

interface Props {
  uri: string;
  item: SourceImage;
  frame: CropFrame;
  crop: Rect;
  steps: FrameSteps;
}

export const MovablePicture = ({
  uri,
  item,
  frame,
  crop,
  steps,
}: Props): ReactNode => {
  const { placement, settle } = frame;
  const gesture = usePictureGesture(frame, steps);
  const wheel = useWheel((factor, at) => {
    steps.zoomAt(factor, at);
    settle();
  });

  const size = layoutSizeOf(uncroppedSize(item));
  const place = useAnimatedStyle(() =>
    transformTo(size, placement.get().picture),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={wheel}
        collapsable={false}
        role="slider"
        aria-label="Picture in the frame"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 - 100 * longestSide(crop))}
        aria-valuetext={cropWords(crop)}
        {...stepProps([steps.zoomIn, steps.zoomOut, ...steps.moves])}
        style={styles.surface}
      >
        <Animated.View
          aria-hidden
          testID="crop-picture"
          style={[styles.picture, size, place]}
        >
          <TurnedImage
            fullDetail
            uri={uri}
            label=""
            rotation={item.edit.rotation}
            size={size}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', outlineOffset: -3 },
  picture: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
