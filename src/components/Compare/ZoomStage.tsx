import {
  ZOOM_TYPE,
  Zoomable,
  type ZoomableRef,
} from '@likashefqet/react-native-image-zoom';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

const doubleTapScale = 4;

// In a browser the library measures its centre from the page's corner and a tap
// from the view's, so there the zoom is aimed again, at the tap's place on the page.
const missesTaps = Platform.OS === 'web';

/** Zooms its children by a pinch, or on the spot of a double tap. */
export const ZoomStage = ({ children }: { children: ReactNode }): ReactNode => {
  const palette = usePalette();
  const zoomable = useRef<ZoomableRef>(null);
  const tapped = useRef({ x: 0, y: 0 });
  const aim = (way: ZOOM_TYPE): void => {
    if (!missesTaps || way !== ZOOM_TYPE.ZOOM_IN) return;
    zoomable.current?.zoom({ ...tapped.current, scale: doubleTapScale });
  };
  return (
    <View
      style={[styles.stage, { backgroundColor: palette.surface }]}
      onPointerDown={({ nativeEvent: { pageX, pageY } }) => {
        tapped.current = { x: pageX, y: pageY };
      }}
    >
      <Zoomable
        ref={zoomable}
        isDoubleTapEnabled
        doubleTapScale={doubleTapScale}
        maxScale={12}
        onDoubleTap={aim}
      >
        {children}
      </Zoomable>
    </View>
  );
};

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
