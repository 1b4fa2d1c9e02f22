import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, touchTarget } from '@/constants';
import { itemLabel } from '@/engine/model/lookups';
import type { ChosenSettings } from '@/engine/model/settings';
import { settingsOf } from '@/engine/model/sourceItem';
import type { SourceImage } from '@/engine/model/sourceItem';
import { Button } from '../Button';
import { Chip } from '../Chip';

interface Props {
  item: SourceImage;
  settings: ChosenSettings;
  outOfDate: boolean;
}

/** What lies over the picture: its marks, and the way to the editor. */
export const Overlays = ({ item, settings, outOfDate }: Props): ReactNode => {
  const isUnframed =
    settingsOf(settings, item).subject === 'portrait' &&
    item.edit.crop === null;
  return (
    <>
      <View style={styles.marks}>
        {outOfDate && <Chip icon="sync-outline" label="Updating…" />}
        {Object.keys(item.own).length > 0 && (
          <Chip tone="accent" icon="options-outline" label="Own settings" />
        )}
      </View>
      <Button
        label={isUnframed ? 'Edit framing' : 'Edit'}
        aria-label={`${isUnframed ? 'Edit framing of' : 'Edit'} ${itemLabel(item)}`}
        icon="crop-outline"
        onPress={() =>
          router.navigate({ pathname: '/editor', params: { item: item.id } })
        }
        style={styles.edit}
      />
    </>
  );
};

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    gap: space.xs,
    pointerEvents: 'none',
  },
  edit: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: 12,
    borderRadius: radius.round,
  },
});
