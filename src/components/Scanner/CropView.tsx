import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Corners, Rotation, Size } from '@/engine/picture';
import { frameCorners, rotateCorners } from '@/engine/scan';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Screen } from '../Screen';
import { CornerHandle } from './CornerHandle';
import { PageOutline } from './PageOutline';
import { Stage } from './Stage';
import type { CapturedPage } from './useShot';

interface Props {
  page: CapturedPage;
  onRetake(): void;
  onKeep(corners: Corners, rotation: Rotation): void;
}

const nextRotation = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export const CropView = ({ page, onRetake, onKeep }: Props): ReactNode => {
  const [rotation, setRotation] = useState<Rotation>(0);
  // As they stand on the screen, in the rotated picture.
  const corners = useSharedValue(page.corners ?? frameCorners);

  const turned = ({ width, height }: Size) =>
    rotation % 180 === 0 ? { width, height } : { width: height, height: width };

  const rotate = () => {
    corners.set(rotateCorners(corners.get(), 90));
    setRotation((now) => nextRotation[now]);
  };

  const keep = () =>
    onKeep(rotateCorners(corners.get(), (360 - rotation) % 360), rotation);

  return (
    <Screen
      footer={
        <>
          <ButtonRow>
            <Button icon="camera-outline" label="Retake" onPress={onRetake} />
            <Button
              icon="refresh-outline"
              label="Rotate 90°"
              onPress={rotate}
            />
          </ButtonRow>
          <Button kind="primary" label="Keep" onPress={keep} />
        </>
      }
    >
      <Stage
        shape={turned(page)}
        hint={
          page.corners
            ? 'Drag a corner if it is off the page'
            : 'No page edges found. Drag the corners to crop.'
        }
      >
        {(size) => (
          <>
            <View style={[StyleSheet.absoluteFill, styles.centred]}>
              <Image
                source={page.uri}
                accessible
                accessibilityLabel="Captured page"
                cachePolicy="none"
                contentFit="fill"
                style={[
                  turned(size),
                  { transform: [{ rotate: `${rotation}deg` }] },
                ]}
              />
            </View>
            <PageOutline corners={corners} size={size} />
            {([0, 1, 2, 3] as const).map((index) => (
              <CornerHandle key={index} {...{ corners, index, size }} />
            ))}
          </>
        )}
      </Stage>
    </Screen>
  );
};

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
