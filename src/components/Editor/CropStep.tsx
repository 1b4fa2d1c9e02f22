import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChosenSettings } from '@/engine/model/settings';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { Rect } from '@/engine/picture';
import { Waiting } from '../Preview/Waiting';
import { CropStage } from './CropStage';
import { useFraming } from './useFraming';
import { useUncropped } from './useUncropped';

interface Props {
  item: SourceImage;
  settings: ChosenSettings;
  onCrop(turned: Rect): void;
}

export const CropStep = ({ item, settings, onCrop }: Props): ReactNode => {
  const { uri, error } = useUncropped(item, item.edit.corners);
  const framed = useFraming(item, settings);
  if (!uri || framed?.item.edit.corners !== item.edit.corners) {
    return <Waiting error={error} />;
  }
  // The frame of the step before stays until the new one is worked out.
  const outdated = framed.item !== item;
  return (
    <View
      testID="crop-step"
      aria-busy={outdated}
      style={[styles.fill, outdated && styles.inert]}
    >
      <CropStage uri={uri} framed={framed} onCrop={onCrop} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
