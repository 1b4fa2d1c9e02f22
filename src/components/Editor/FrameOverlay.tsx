import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { gripsPath, outlinePath, thirdsPath } from './framePaths';
import type { CropFrame } from './useCropFrame';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  frame: CropFrame;
  area: Size;
  resizable: boolean;
}

const gripWidth = 4;

/** Veils what the frame leaves out, less so under a finger, and marks the frame. */
export const FrameOverlay = ({
  frame: { placement, activity },
  area,
  resizable,
}: Props): ReactNode => {
  const palette = usePalette();
  // A layout's size comes rounded, and may fall short of the view's.
  const width = area.width + 1;
  const height = area.height + 1;
  const veil = useAnimatedProps(() => ({
    d:
      outlinePath({ x: 0, y: 0, width, height }) +
      outlinePath(placement.get().crop),
    fillOpacity: 0.74 - 0.3 * activity.get(),
  }));
  // Covers the backing of a transparent picture.
  const beyond = useAnimatedProps(() => ({
    d:
      outlinePath({ x: 0, y: 0, width, height }) +
      outlinePath(placement.get().picture),
  }));
  const ground = useAnimatedProps(() => ({
    d: outlinePath(placement.get().frame) + outlinePath(placement.get().crop),
    fillOpacity: 1 - activity.get(),
  }));
  const thirds = useAnimatedProps(() => ({
    d: thirdsPath(placement.get().crop),
    strokeOpacity: 0.8 * activity.get(),
  }));
  const kept = useAnimatedProps(() => ({
    d: outlinePath(placement.get().crop),
  }));
  const outline = useAnimatedProps(() => ({
    d: outlinePath(placement.get().frame),
  }));
  const grips = useAnimatedProps(() => ({
    d: gripsPath(placement.get().crop, gripWidth / 2),
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height} fill="none">
        <AnimatedPath
          animatedProps={beyond}
          fill={palette.surface}
          fillRule="evenodd"
        />
        <AnimatedPath
          animatedProps={veil}
          fill={palette.surface}
          fillRule="evenodd"
        />
        <AnimatedPath animatedProps={ground} fill="white" fillRule="evenodd" />
        <AnimatedPath animatedProps={thirds} stroke="white" />
        <AnimatedPath
          testID="crop"
          animatedProps={kept}
          stroke={palette.accent}
        />
        <AnimatedPath
          animatedProps={outline}
          stroke={palette.accent}
          strokeWidth={resizable ? 1 : 2}
        />
        {resizable && (
          <AnimatedPath
            animatedProps={grips}
            stroke={palette.accent}
            strokeWidth={gripWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
