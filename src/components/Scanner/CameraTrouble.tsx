import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { cameraAccess } from '@/device/camera';
import type { CameraProblem } from '@/engine/scan/camera';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { DoneButton } from './DoneButton';
import { useScanCount } from './useScanCount';

interface Props {
  problem: CameraProblem;
  onRetry(): void;
}

const explanations = {
  denied: {
    title: 'Camera access is off',
    message:
      'Scanning needs the camera. Allow it in settings, then come back. Your scans stay on this device.',
  },
  failed: {
    title: 'The camera did not start',
    message:
      'Check that this device has a camera and that no other app is using it.',
  },
};

export const CameraTrouble = ({ problem, onRetry }: Props): ReactNode => {
  const [directions, setDirections] = useState<string | null>(null);
  const { count } = useScanCount();
  const denied = problem === 'denied';

  useEffect(() => cameraAccess.whenAllowed(onRetry), [onRetry]);

  return (
    <Screen
      footer={
        <>
          {directions && <Notice tone="accent" message={directions} />}
          {denied && (
            <Button
              kind="primary"
              label="Open settings"
              onPress={() =>
                attempt(cameraAccess.openSettings().then(setDirections))
              }
            />
          )}
          <Button
            kind={denied ? 'secondary' : 'primary'}
            label="Try again"
            onPress={onRetry}
          />
          {count > 0 && <DoneButton />}
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="camera-outline" {...explanations[problem]} />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
