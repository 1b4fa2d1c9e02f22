import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/engine/picture';

interface Props {
  shape: Size;
  /** Gets the largest size of that shape which fits; zero until it is measured. */
  children: (size: Size) => ReactNode;
}

/** Takes the room that its parent leaves, and centres something of a fixed shape in it. */
export const Fitted = ({ shape, children }: Props): ReactNode => {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(area.width / shape.width, area.height / shape.height);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {children({ width: shape.width * scale, height: shape.height * scale })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
