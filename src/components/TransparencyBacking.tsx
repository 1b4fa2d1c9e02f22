import { useId } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const square = 8;

// Mid greys in both themes, so that black ink and white ink both show.
const light = '#C9CFCF';
const dark = '#A3ABAB';

/** The chequers that show through a picture where it is transparent. Fills its parent. */
export const TransparencyBacking = (): ReactNode => {
  const id = `chequers${useId().replace(/\W/g, '')}`;
  const side = 2 * square;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            width={side}
            height={side}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={side} height={side} fill={light} />
            <Path
              d={`M0 0H${square}V${side}H${side}V${square}H0Z`}
              fill={dark}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};
