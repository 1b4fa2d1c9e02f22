import { Stack, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraProblem } from '@/engine/scan/camera';
import { useBackGuard } from '@/hooks/useBackGuard';
import { CameraTrouble } from './CameraTrouble';
import { CaptureView } from './CaptureView';
import { CropView } from './CropView';
import { useShot } from './useShot';

export const Scanner = (): ReactNode => {
  const isFocused = useIsFocused();
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const { page, capturing, keeping, refusal, capture, retake, keep } =
    useShot();
  useBackGuard(page !== null, () => keeping || retake());

  return (
    <View style={styles.fill}>
      <Stack.Screen
        // The back swipe would take drags of the left corners.
        options={{ gestureEnabled: !page }}
      />
      {/* The camera runs on under the crop view, ready for the next page. */}
      <View style={styles.fill} aria-hidden={page !== null}>
        {problem && (
          <CameraTrouble problem={problem} onRetry={() => setProblem(null)} />
        )}
        {!problem && isFocused && (
          <CaptureView
            busy={capturing}
            covered={page !== null}
            onCapture={capture}
            onProblem={setProblem}
          />
        )}
      </View>
      {page && (
        <View style={StyleSheet.absoluteFill}>
          <CropView
            {...{ page, keeping, refusal }}
            onRetake={retake}
            onKeep={keep}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
