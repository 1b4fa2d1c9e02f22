import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { palettes } from '@/constants';
import { pointOf } from '@/engine/cover/boxParts';
import { partOf } from '@/engine/crop/rects';
import type { Corners, Rect, Size } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { outlinePath } from '../framePaths';
import type { BoardState } from './useBoard';

interface Props {
  board: BoardState;
  area: Size;
  /** The part of the picture that the other edits keep. */
  kept: Corners;
}

const quadPath = (quad: Corners, { x, y, width, height }: Rect): string =>
  `M${quad.map((at) => `${x + at.x * width} ${y + at.y * height}`).join('L')}Z`;

// Shows on black, on white and on either theme's ground.
const mark = palettes.dark.accentFill;

/** The boxes, the selected one's handles, and a veil over what is cropped off. */
export const BoardOverlay = ({ board, area, kept }: Props): ReactNode => {
  const palette = usePalette();
  const { placed, boxes, selected } = board;
  const shown = boxes.map((box) => partOf(placed, box));
  const held = shown.find((_, index) => index === selected);
  // A layout's size comes rounded, and may fall short of the view's.
  const all = { x: 0, y: 0, width: area.width + 1, height: area.height + 1 };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={all.width} height={all.height}>
        <G fill={palette.surface} fillRule="evenodd">
          <Path d={outlinePath(all) + outlinePath(placed)} />
          <Path d={outlinePath(all) + quadPath(kept, placed)} opacity={0.74} />
        </G>
        {shown.map((box, index) => (
          <Path
            key={index}
            testID="cover-box"
            d={outlinePath(box)}
            fill="black"
            stroke={mark}
            strokeWidth={box === held ? 2 : 1}
          />
        ))}
        {held &&
          (['start', 'end'] as const).map((part) => {
            const { x, y } = pointOf(held, part);
            return (
              <Circle
                key={part}
                cx={x}
                cy={y}
                r={7}
                fill="white"
                stroke={mark}
                strokeWidth={3}
              />
            );
          })}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
