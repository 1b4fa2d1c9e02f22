import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import { itemLabel } from '@/engine/model/lookups';
import type { SourceItem } from '@/engine/model/sourceItem';
import { formatBytes } from '@/engine/units';
import { dimensionsOf, shortName } from '@/helpers/words';
import { usePalette } from '@/hooks/usePalette';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { Thumbnail } from '../Thumbnail';

interface Props {
  item: SourceItem;
  order: number;
  /** The chosen action keeps only an animation's first frame. */
  flattens: boolean;
  onMove: (step: number) => void;
  onRemove: (label: string) => void;
}

export const holdMs = 300;

// A screen reader cannot drag.
const moves = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

export const ItemTile = ({
  item,
  order,
  flattens,
  onMove,
  onRemove,
}: Props): ReactNode => {
  const palette = usePalette();
  const name = itemLabel({ ...item, order });
  const badge = [styles.badge, { backgroundColor: palette.ground }];
  return (
    <View testID="item">
      <Tappable
        testID="picture"
        aria-label={`Edit ${order + 1}: ${name}`}
        onPress={() =>
          item.facts &&
          router.navigate({ pathname: '/editor', params: { item: item.id } })
        }
        // A hold begins a drag, whose end a browser would take for a tap.
        delayLongPress={holdMs}
        onLongPress={() => undefined}
        accessibilityActions={moves}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'earlier' ? -1 : 1)
        }
      >
        <Thumbnail item={item} width="100%" />
        <View style={[badge, styles.place]}>
          <Label small strong maxFontSizeMultiplier={1.2}>
            {order + 1}
          </Label>
        </View>
        {item.facts && (
          <View style={[badge, styles.edit]}>
            <Icon name="crop-outline" size={16} tone="text" />
          </View>
        )}
      </Tappable>
      <Tappable
        aria-label={`Remove ${name}`}
        onPress={() => onRemove(shortName(name, 24))}
        style={styles.remove}
      >
        <View style={badge}>
          <Icon name="close-outline" size={18} tone="text" />
        </View>
      </Tappable>
      <Label small strong style={styles.size}>
        {formatBytes(item.bytes)}
      </Label>
      <Label small tone={item.facts ? 'muted' : 'danger'}>
        {item.facts ? dimensionsOf(item) : 'Unreadable'}
      </Label>
      <View style={styles.chips}>
        {item.facts && item.hadGps && (
          <Chip tone="warning" icon="location-outline" label="Location" />
        )}
        {item.facts?.animated && (
          <Chip
            tone={flattens ? 'warning' : 'muted'}
            label={flattens ? 'Animation may be lost' : 'Animated'}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  place: { position: 'absolute', top: space.xs, left: space.xs },
  edit: { position: 'absolute', bottom: space.xs, right: space.xs },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  size: { marginTop: space.xs },
  chips: { gap: 2 },
});
