import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants';
import type { Size } from '@/engine/picture';
import { usePalette } from '@/hooks/usePalette';
import { Label } from '../Label';

interface Props {
  shape: Size;
  hint: string;
  children(size: Size): ReactNode;
}

/** The largest box of this shape that leaves room for handles, over a hint. */
export const Stage = ({ shape, hint, children }: Props): ReactNode => {
  const palette = usePalette();
  const window = useWindowDimensions();
  const [area, setArea] = useState<Size | null>(null);
  const { width, height } = area ?? window;
  const scale = Math.min(width / shape.width, height / shape.height);
  const size = { width: shape.width * scale, height: shape.height * scale };

  return (
    <View style={[styles.stage, { backgroundColor: palette.surface }]}>
      <View
        style={styles.area}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      >
        <View style={[styles.box, size, !area && styles.unmeasured]}>
          {children(size)}
        </View>
      </View>
      <Label
        small
        tone="muted"
        maxFontSizeMultiplier={1.6}
        aria-live="polite"
        style={styles.hint}
      >
        {hint}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1 },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.lg,
    marginBottom: space.md,
  },
  box: { position: 'absolute', backgroundColor: 'black' },
  unmeasured: { opacity: 0 },
  hint: { paddingHorizontal: space.md, paddingBottom: 12, textAlign: 'center' },
});
