import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import type { DraftAction } from '@/engine/model/record';
import type { ChosenSettings, OwnSettings } from '@/engine/model/settings';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useFileLink } from '@/hooks/useFileLink';

export interface ResultPreviewProps {
  items: SourceImage[];
  action: DraftAction;
  settings: ChosenSettings;
  itemId: string | undefined;
  onShow(itemId: string): void;
  onRemedy(itemId: string, change: OwnSettings): void;
}

const Picture = ({ item }: { item: SourceImage }): ReactNode => (
  <Image
    source={useFileLink(item.thumbnail)}
    contentFit="contain"
    accessibilityLabel=""
    style={styles.fill}
  />
);

export const ResultPreview = ({
  items,
  itemId,
}: ResultPreviewProps): ReactNode => {
  const item = items.find(({ id }) => id === itemId) ?? items[0];
  return <View style={styles.fill}>{item && <Picture item={item} />}</View>;
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
