import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants';
import { hideScreenToast } from '@/helpers/toasts';
import { shortName } from '@/helpers/words';
import { usePalette } from '@/hooks/usePalette';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title: string;
  onClose: () => void;
  /** Leaves the top of the screen in view and undimmed, and scrolls instead. */
  low?: boolean;
  children: ReactNode;
}

const Backdrop = (
  props: ComponentProps<typeof BottomSheetBackdrop>,
): ReactNode => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

// Phones give no touch to a view without opacity, so the colour is clear instead.
const ClearBackdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <Backdrop {...props} style={[props.style, styles.clear]} />
);

// A browser's keyboard takes its height off the window's.
const leastLowHeight = 320;

/** Open for as long as it is rendered. */
export const Sheet = ({ title, onClose, low, children }: Props): ReactNode => {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = sheet.current;
    hideScreenToast();
    modal?.present();
    return () => modal?.dismiss();
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        sheet.current?.dismiss();
        return true;
      });
      return () => back.remove();
    }, []),
  );

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={top + space.xl}
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={
        low ? Math.max(height / 2, leastLowHeight) : undefined
      }
      backdropComponent={low ? ClearBackdrop : Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={[styles.sheet, { backgroundColor: palette.surface }]}
    >
      <BottomSheetScrollView
        role="dialog"
        keyboardShouldPersistTaps="handled"
        aria-label={title}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + space.md },
        ]}
      >
        <Row>
          <Heading numberOfLines={2} style={styles.title}>
            {shortName(title, 28)}
          </Heading>
          <IconButton
            icon="close-outline"
            label="Close"
            onPress={() => sheet.current?.dismiss()}
          />
        </Row>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: '0 -2px 16px #00000033',
  },
  clear: { backgroundColor: 'transparent' },
  content: { gap: 12, paddingHorizontal: space.md, paddingTop: 12 },
  title: { flex: 1, minWidth: 0 },
});
