import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { columnWidth, palettes } from '@/constants';
import { PaletteContext } from '@/hooks/usePalette';
import { CrashScreen } from './CrashScreen';
import { Launcher } from './Launcher';
import { Navigator } from './Navigator';
import { SharedFiles } from './SharedFiles';
import { StayAwake } from './StayAwake';
import { Toasts } from './Toasts';
import { WaitingSelectionSheet } from './WaitingSelectionSheet';

void preventAutoHideAsync();

export const Shell = (): ReactNode => {
  const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView
        style={[styles.window, { backgroundColor: palette.ground }]}
      >
        <StatusBar style="auto" />
        <View role="main" style={styles.column}>
          <KeyboardProvider>
            <Launcher>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <BottomSheetModalProvider>
                  <Navigator />
                  <WaitingSelectionSheet />
                </BottomSheetModalProvider>
              </ErrorBoundary>
              <SharedFiles />
              <StayAwake />
              <Toasts />
            </Launcher>
          </KeyboardProvider>
        </View>
      </GestureHandlerRootView>
    </PaletteContext>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: columnWidth,
    overflow: 'hidden',
  },
});
