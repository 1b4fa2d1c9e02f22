import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { palettes } from '@/constants';
import type { Corners, Size } from '@/engine/picture';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  corners: Pick<DerivedValue<Corners | null>, 'get'>;
  size: Size;
}

/** Outlines the page and dims what lies around it. */
export const PageOutline = ({ corners, size }: Props): ReactNode => {
  const { width, height } = size;
  const shape = useAnimatedProps(() => {
    const points = corners
      .get()
      ?.map(({ x, y }) => `${x * width} ${y * height}`);
    // It starts outside the view, so that only the page's stroke shows.
    const surround = `M-9 -9H${width + 9}V${height + 9}H-9Z`;
    return { d: points ? `${surround}M${points.join('L')}Z` : 'M-9 -9Z' };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={height}>
        <AnimatedPath
          animatedProps={shape}
          fill="black"
          fillOpacity={0.45}
          fillRule="evenodd"
          stroke={palettes.dark.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
