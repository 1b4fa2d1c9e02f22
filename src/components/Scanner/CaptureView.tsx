import { useState, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Viewfinder } from '@/device/camera';
import { limits } from '@/engine/limits';
import type { Camera, CameraProblem } from '@/engine/scan/camera';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Screen } from '../Screen';
import { DoneButton } from './DoneButton';
import { PageOutline } from './PageOutline';
import { Stage } from './Stage';
import { useLiveCorners } from './useLiveCorners';
import { useScanCount } from './useScanCount';

interface Props {
  busy: boolean;
  covered: boolean;
  onCapture(camera: Camera): void;
  onProblem(problem: CameraProblem): void;
}

const upright = { width: 3, height: 4 };

export const CaptureView = ({
  busy,
  covered,
  onCapture,
  onProblem,
}: Props): ReactNode => {
  const [camera, setCamera] = useState<Camera | null>(null);
  const { isFull } = useScanCount();
  const idle = !busy && !covered;
  const found = useLiveCorners(idle && !isFull ? camera : null);
  const outline = useDerivedValue(() => found);

  const hint = () => {
    if (isFull) return `${limits.pdfPages} pages is the most for one job.`;
    if (!camera) return 'Starting the camera…';
    if (busy) return 'Hold still…';
    return found ? 'Page found' : 'Show all four corners of the page';
  };

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            kind="primary"
            icon="camera-outline"
            label="Capture"
            disabled={!camera || !idle || isFull}
            onPress={() => camera && onCapture(camera)}
          />
          <DoneButton disabled={!idle} />
        </ButtonRow>
      }
    >
      <Stage shape={camera?.shape ?? upright} hint={hint()}>
        {(size) => (
          <>
            <Viewfinder onReady={setCamera} onProblem={onProblem} />
            <PageOutline corners={outline} size={size} />
          </>
        )}
      </Stage>
    </Screen>
  );
};
