import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { smallestSide } from '@/engine/crop/adjustCrop';
import {
  cropRulesOf,
  startingCrop,
  uncroppedSize,
} from '@/engine/crop/editRules';
import type { Rect } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { TransparencyBacking } from '../TransparencyBacking';
import { CropHandles } from './CropHandles';
import { captionOf } from './cropWords';
import { FrameOverlay } from './FrameOverlay';
import { HeadGuide } from './HeadGuide';
import { MovablePicture } from './MovablePicture';
import { StageArea } from './StageArea';
import { useCropFrame } from './useCropFrame';
import type { Framed } from './useFraming';
import { useStageSize } from './useStageSize';
import { useSteps } from './useSteps';
import { ZoomBar } from './ZoomBar';

interface Props {
  uri: string;
  framed: Framed;
  onCrop(turned: Rect): void;
}

export const CropStage = ({ uri, framed, onCrop }: Props): ReactNode => {
  const palette = usePalette();
  const stage = useStageSize();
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
  const scene = { picture, ground: rules.ground, box: stage.box };
  const frame = useCropFrame(scene, start, report);
  const steps = useSteps(frame, rules.shape !== null);
  const limiting = (rules.shape ? Math.max : Math.min)(crop.width, crop.height);

  return (
    <View style={[styles.fill, { backgroundColor: palette.surface }]}>
      <StageArea testID="crop-stage" stage={stage} white={item.transparent}>
        {item.transparent && !rules.ground && <TransparencyBacking />}
        <MovablePicture {...{ uri, item, frame, crop, steps }} />
        <FrameOverlay
          frame={frame}
          area={stage.area}
          resizable={!rules.shape}
        />
        {shape && rules.subject === 'portrait' && (
          <HeadGuide box={scene.box} shape={shape} />
        )}
        {!rules.shape && <CropHandles frame={frame} />}
      </StageArea>
      <ZoomBar
        zoomIn={steps.zoomIn}
        zoomOut={steps.zoomOut}
        canZoomOut={limiting < 0.9999}
        canZoomIn={limiting > smallestSide * 1.0001}
        {...captionOf(picture, crop, settings)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
