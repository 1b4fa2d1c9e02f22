import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import {
  imageOf,
  isReadable,
  outputsOf,
  presentBundle,
} from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { StatusNotice } from '../Job/StatusNotice';
import { Screen } from '../Screen';
import { DetailsSheet } from './DetailsSheet';
import { MoreActions } from './MoreActions';
import { NameField } from './NameField';
import { RenameSheet } from './RenameSheet';
import { ResultRow } from './ResultRow';
import { SaveButtons } from './SaveButtons';
import { Totals } from './Totals';
import { UnfinishedRow } from './UnfinishedRow';
import { Verdict } from './Verdict';

export const Results = ({ record }: { record: JobRecord }): ReactNode => {
  const outputs = outputsOf(record);
  const bundle = presentBundle(record);
  const [sheet, setSheet] = useState<{
    kind: 'details' | 'rename';
    itemId: string;
  } | null>(null);
  const closeSheet = (): void => setSheet(null);
  const sheetItem = record.items
    .filter(isReadable)
    .find(({ id }) => id === sheet?.itemId);
  const sheetImage = sheetItem && imageOf(record, sheetItem);

  const header = (
    <View testID="summary" style={styles.header}>
      <StatusNotice record={record} />
      <Verdict record={record} />
      {outputs.length > 0 && <Totals record={record} />}
      {bundle && <NameField output={bundle} />}
      <MoreActions record={record} />
    </View>
  );

  return (
    <Screen footer={outputs.length > 0 && <SaveButtons record={record} />}>
      <FlashList
        testID="results"
        data={record.items}
        keyExtractor={({ id }) => id}
        extraData={record}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) => {
          const image = imageOf(record, item);
          if (!image || !item.facts) return <UnfinishedRow item={item} />;
          const open = (kind: 'details' | 'rename') => () =>
            setSheet({ kind, itemId: item.id });
          return (
            <ResultRow
              record={record}
              item={item}
              image={image}
              onDetails={open('details')}
              onRename={outputs.includes(image) ? open('rename') : undefined}
            />
          );
        }}
      />
      {sheetImage && sheet?.kind === 'details' && (
        <DetailsSheet
          item={sheetItem}
          image={sheetImage}
          onClose={closeSheet}
        />
      )}
      {sheetImage && sheet?.kind === 'rename' && (
        <RenameSheet output={sheetImage} onClose={closeSheet} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  header: { gap: 12, paddingVertical: space.sm },
});
