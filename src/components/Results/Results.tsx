import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { presentResults } from '@/engine/jobs/verdict';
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
import { FirstPage } from './FirstPage';
import { LoneResult } from './LoneResult';
import { MoreActions } from './MoreActions';
import { NameField } from './NameField';
import { RenameSheet } from './RenameSheet';
import type { ResultSheet } from './ResultFoot';
import { isOnPage } from './resultProps';
import { ResultRow } from './ResultRow';
import { SaveButtons } from './SaveButtons';
import { Totals } from './Totals';
import { UnfinishedRow } from './UnfinishedRow';
import { Verdict } from './Verdict';

export const Results = ({ record }: { record: JobRecord }): ReactNode => {
  const hasOutputs = outputsOf(record).length > 0;
  const bundle = presentBundle(record);
  const [lone] =
    record.items.length === 1 && !bundle ? presentResults(record) : [];
  const [sheet, setSheet] = useState<{ kind: ResultSheet; itemId: string }>();
  const opener = (itemId: string) => (kind: ResultSheet) =>
    setSheet({ kind, itemId });
  const closeSheet = (): void => setSheet(undefined);
  const sheetItem = record.items
    .filter(isReadable)
    .find(({ id }) => id === sheet?.itemId);
  const sheetImage = sheetItem && imageOf(record, sheetItem);

  const header = (
    <View style={styles.header}>
      <View testID="summary" style={styles.verdict}>
        <StatusNotice record={record} />
        <Verdict record={record} />
      </View>
      {isOnPage(record) && <FirstPage record={record} />}
      {lone ? (
        <LoneResult {...lone} record={record} onOpen={opener(lone.item.id)} />
      ) : (
        hasOutputs && <Totals record={record} />
      )}
      {bundle && <NameField output={bundle} />}
      <MoreActions record={record} />
    </View>
  );

  return (
    <Screen footer={hasOutputs && <SaveButtons record={record} />}>
      <FlashList
        testID="results"
        data={lone ? [] : record.items}
        keyExtractor={({ id }) => id}
        extraData={record}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) => {
          const image = imageOf(record, item);
          if (!image || !item.facts) return <UnfinishedRow item={item} />;
          return (
            <ResultRow {...{ record, item, image }} onOpen={opener(item.id)} />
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
  header: { gap: 12, paddingBottom: space.sm },
  verdict: { gap: space.sm },
});
