import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { zoomRange } from '@/engine/cover/boardView';
import { placePicture, partOf, wholePicture } from '@/engine/crop/rects';
import type { Rotation } from '@/engine/picture';
import { TurnedImage } from '../../Preview/TurnedImage';
import { moveSteps, stepProps } from '../../Scanner/steps';
import { spanWords } from '../cropWords';
import { layoutSizeOf, transformTo } from '../pictureLayout';
import type { ZoomSteps } from '../zoomSteps';
import { removeStep } from './removeStep';
import type { BoardState } from './useBoard';

interface Props {
  uri: string;
  rotation: Rotation;
  board: BoardState;
  zoom: ZoomSteps;
}

const scrollLength = 120;

export const BoardPicture = ({
  uri,
  rotation,
  board,
  zoom,
}: Props): ReactNode => {
  const { scene, placed, selected, act } = board;
  const size = layoutSizeOf(scene.picture);
  const inView = partOf(placePicture(placed, wholePicture), scene.box);
  const [least] = zoomRange(placed, scene);
  const steps = [
    zoom.zoomIn,
    zoom.zoomOut,
    ...moveSteps(-scrollLength, (by) => act({ type: 'scroll', by })),
    removeStep(() => act({ type: 'remove', index: selected })),
  ];
  return (
    <View
      role="slider"
      aria-label="Picture to cover"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 - 100 * least)}
      aria-valuetext={`Shows ${spanWords(inView)}`}
      {...stepProps(steps)}
      style={styles.surface}
    >
      <View
        aria-hidden
        testID="cover-picture"
        style={[styles.picture, size, transformTo(size, placed)]}
      >
        <TurnedImage fullDetail label="" {...{ uri, rotation, size }} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', outlineOffset: -3 },
  picture: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
