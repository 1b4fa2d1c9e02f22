import type { ReactNode } from 'react';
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
  const { uri, error } = useUncropped(item, item.corners);
  const { value: framed } = useFraming(item, settings);
  if (!uri || framed?.item.corners !== item.corners) {
    return <Waiting error={error} />;
  }
  return <CropStage uri={uri} framed={framed} onCrop={onCrop} />;
};
