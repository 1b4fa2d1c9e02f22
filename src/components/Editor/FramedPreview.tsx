import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import { frameFor, frameOf } from '@/engine/compress/frame';
import { itemLabel } from '@/engine/model/lookups';
import type { ChosenSettings } from '@/engine/model/settings';
import type { SourceImage } from '@/engine/model/sourceItem';
import { dimensionsOf } from '@/helpers/words';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { FramedThumbnail } from './FramedThumbnail';
import { useFraming } from './useFraming';

interface Props {
  item: SourceImage;
  settings: ChosenSettings;
}

/** The picture as the settings will frame it. A tap opens the editor. */
export const FramedPreview = ({ item, settings }: Props): ReactNode => {
  const palette = usePalette();
  const framed = useFraming(item, settings);
  const mayShrink = settings.resize === 'auto';
  // The search for a subject takes a moment, and the numbers must not lag behind it.
  const current =
    framed?.settings === settings ? framed : frameFor(item, frameOf(settings));
  const size = `${mayShrink ? 'Up to ' : ''}${dimensionsOf(current.size)} px`;
  const hint =
    settings.resize === 'exact' ? 'Adjust the framing' : 'Crop or rotate';
  return (
    <Tappable
      testID="framed-preview"
      aria-label={`Edit ${itemLabel(item)}, ${size} ${hint}`}
      onPress={() =>
        router.navigate({ pathname: '/editor', params: { item: item.id } })
      }
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <FramedThumbnail framed={framed} />
      <View style={styles.words}>
        <Label strong>{size}</Label>
        <Label small tone="muted">
          {hint}
        </Label>
      </View>
      <Icon name="crop-outline" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    paddingRight: 12,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
