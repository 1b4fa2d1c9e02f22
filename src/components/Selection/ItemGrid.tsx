import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { removeFromDraft } from '@/atoms/draft';
import { jobManager } from '@/atoms/jobs';
import { columnWidth, space } from '@/constants';
import type { Draft } from '@/engine/model/draft';
import type { SourceItem } from '@/engine/model/sourceItem';
import { attempt } from '@/helpers/toasts';
import { holdMs, ItemTile } from './ItemTile';

// The caption's longest line, at the standard text size, with its gap.
const narrowestTile = 115;

interface Props extends Pick<Draft, 'items' | 'action'> {
  scroller: AnimatedRef<Animated.ScrollView>;
}

const reorder = (items: SourceItem[]): void =>
  attempt(jobManager.draft.reorder(items.map(({ id }) => id)));

export const ItemGrid = ({ items, action, scroller }: Props): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.min(width, columnWidth) / (narrowestTile * fontScale);

  const moveTo = (item: SourceItem, place: number): void => {
    const order = items.filter((other) => other !== item);
    order.splice(Math.max(0, place), 0, item);
    reorder(order);
  };

  return (
    <Sortable.Grid
      columns={Math.max(2, Math.floor(fitting))}
      columnGap={space.sm}
      rowGap={12}
      data={items}
      dragActivationDelay={holdMs}
      scrollableRef={scroller}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ data }) => reorder(data)}
      renderItem={({ item, index }) => (
        <ItemTile
          item={item}
          order={index}
          flattens={action !== 'clean'}
          onMove={(step) => moveTo(item, index + step)}
          onRemove={(label) => removeFromDraft(item.id, label)}
        />
      )}
    />
  );
};
