import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { device } from '@/device';
import { imageOf, outputsOf } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import type { JobRecord } from '@/engine/model/record';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useLoaded } from '@/hooks/useLoaded';
import { StatusNotice } from '../Job/StatusNotice';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { BundleName } from './BundleName';
import { DetailsSheet } from './DetailsSheet';
import { MissedTarget } from './MissedTarget';
import { MoreActions } from './MoreActions';
import { ResultRow } from './ResultRow';
import { SaveAgainSheet } from './SaveAgainSheet';
import { SaveButtons } from './SaveButtons';
import { Totals } from './Totals';
import { UnfinishedRow } from './UnfinishedRow';
import { useSaving } from './useSaving';

/** Takes the paths as one string, so that saving does not start another look. */
const findGone = async (paths: string): Promise<string[]> => {
  const all = paths.split('\n').filter(Boolean);
  const sizes = await Promise.all(all.map((path) => device.files.size(path)));
  return all.filter((_, index) => sizes[index] === null);
};

export const Results = ({ record }: { record: JobRecord }): ReactNode => {
  const { bundle } = record;
  const outputs = outputsOf(record);
  const gone =
    useLoaded(findGone, outputs.map(({ uri }) => uri).join('\n')).value ?? [];
  const present = outputs.filter(({ uri }) => !gone.includes(uri));
  const saving = useSaving(record, present);
  const [details, setDetails] = useState<[SourceImage, OutputFile] | null>(
    null,
  );

  const header = (
    <View style={styles.header}>
      {outputs.length > 0 && <Totals record={record} />}
      <StatusNotice record={record} />
      {gone.length > 0 && (
        <Notice
          tone="warning"
          message="The system removed some of this job's files to free space. Copies that you saved are not affected."
        />
      )}
      {bundle && <MissedTarget record={record} output={bundle} />}
      {bundle && <BundleName bundle={bundle} />}
      {present.length > 0 && <MoreActions record={record} saving={saving} />}
    </View>
  );

  return (
    <Screen footer={present.length > 0 && <SaveButtons saving={saving} />}>
      <FlashList
        testID="results"
        data={record.items}
        keyExtractor={({ id }) => id}
        extraData={[record, gone]}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }) => {
          const image = imageOf(record, item);
          return image && item.facts ? (
            <ResultRow
              record={record}
              item={item}
              image={image}
              gone={gone.includes(image.uri)}
              onDetails={() => setDetails([item, image])}
            />
          ) : (
            <UnfinishedRow item={item} />
          );
        }}
      />
      {details && (
        <DetailsSheet
          item={details[0]}
          image={details[1]}
          onClose={() => setDetails(null)}
        />
      )}
      <SaveAgainSheet saving={saving} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  header: { gap: 12, paddingVertical: space.sm },
});
