import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants';
import {
  cropRulesOf,
  startingCrop,
  uncroppedSize,
} from '@/engine/crop/editRules';
import type { Rect, Size } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { TransparencyBacking } from '../TransparencyBacking';
import { CropHandles } from './CropHandles';
import { FrameOverlay } from './FrameOverlay';
import { HeadGuide } from './HeadGuide';
import { MovablePicture } from './MovablePicture';
import { useCropFrame } from './useCropFrame';
import type { Framed } from './useFraming';
import { useSteps } from './useSteps';
import { ZoomBar } from './ZoomBar';

interface Props {
  uri: string;
  framed: Framed;
  onCrop(turned: Rect): void;
}

const margin = space.lg;

const boxIn = ({ width, height }: Size): Rect => ({
  x: margin,
  y: margin,
  width: Math.max(1, width - 2 * margin),
  height: Math.max(1, height - 2 * margin),
});

export const CropStage = ({ uri, framed, onCrop }: Props): ReactNode => {
  const palette = usePalette();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size | null>(null);
  const area = measured ?? window;
  const { item, settings } = framed;
  const rules = cropRulesOf(settings);
  const shape = rules.shape ?? rules.ground;
  const picture = uncroppedSize(item);

  const start = useMemo(
    () => startingCrop(framed.item.edit, framed.shown),
    [framed],
  );
  const [moved, setMoved] = useState({ from: start, to: start });
  const crop = moved.from === start ? moved.to : start;
  const report = (to: Rect) => {
    if (JSON.stringify(to) === JSON.stringify(crop)) return;
    setMoved({ from: start, to });
    onCrop(to);
  };
  const scene = { picture, ground: rules.ground, box: boxIn(area) };
  const frame = useCropFrame(scene, start, report);
  const steps = useSteps(frame, rules.shape !== null);

  return (
    <View style={[styles.fill, { backgroundColor: palette.surface }]}>
      <View
        testID="crop-stage"
        style={[
          styles.area,
          item.transparent && styles.white,
          !measured && styles.unmeasured,
        ]}
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}
      >
        {item.transparent && !rules.ground && <TransparencyBacking />}
        <MovablePicture {...{ uri, item, frame, crop, steps }} />
        <FrameOverlay frame={frame} area={area} resizable={!rules.shape} />
        {shape && rules.subject === 'portrait' && (
          <HeadGuide box={scene.box} shape={shape} />
        )}
        {!rules.shape && <CropHandles frame={frame} />}
      </View>
      <ZoomBar {...{ framed, picture, crop, steps }} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, overflow: 'hidden' },
  white: { backgroundColor: 'white' },
  unmeasured: { opacity: 0 },
});
