import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Line } from 'react-native-svg';
import { palettes } from '@/constants';
import { headInFrame } from '@/engine/compress/aroundHead';
import { shrinkToRatio } from '@/engine/crop/rects';
import type { Rect, Size } from '@/engine/picture';

interface Props {
  /** The part of the screen that the frame is fitted in. */
  box: Rect;
  shape: Size;
}

const { crown, chin } = headInFrame;
const headRatio = 0.74;

// Walls are white and hair is dark, so it takes both pens to show on any picture.
const pens = [
  { stroke: palettes.light.accentFill, strokeWidth: 5 },
  { stroke: 'white', strokeWidth: 2 },
];

export const HeadGuide = ({ box, shape }: Props): ReactNode => {
  const { x, y, width, height } = shrinkToRatio(
    box,
    shape.width / shape.height,
  );
  const cx = width / 2;
  const cy = (height * (crown + chin)) / 2;
  const ry = Math.min(
    (height * (chin - crown)) / 2,
    (0.45 * width) / headRatio,
  );
  const rx = ry * headRatio;
  return (
    <View
      aria-hidden
      testID="head-guide"
      style={[styles.guide, { left: x, top: y }]}
    >
      <Svg width={width} height={height}>
        {pens.map((pen) => (
          <G key={pen.stroke} fill="none" strokeLinecap="round" {...pen}>
            <Ellipse {...{ cx, cy, rx, ry }} />
            <Line x1={cx - rx - 8} x2={cx - rx + 8} y1={cy} y2={cy} />
            <Line x1={cx + rx - 8} x2={cx + rx + 8} y1={cy} y2={cy} />
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  guide: { position: 'absolute', pointerEvents: 'none' },
});
