import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemLabel } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import type { JobRecord } from '@/engine/model/record';
import type { SourceImage } from '@/engine/model/sourceItem';
import { formatBytes } from '@/engine/units';
import { changeInSize, dimensionsOf } from '@/helpers/words';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Thumbnail } from '../Thumbnail';
import { MissedTarget } from './MissedTarget';
import { OutputChips } from './OutputChips';
import { RowFrame, rowThumbnail } from './RowFrame';

interface Props {
  record: JobRecord;
  item: SourceImage;
  image: OutputFile;
  gone: boolean;
  onDetails: () => void;
}

export const ResultRow = ({
  record,
  item,
  image,
  gone,
  onDetails,
}: Props): ReactNode => {
  const isPage = record.bundle !== null && record.settings.output === 'pdf';
  const name = isPage ? itemLabel(item) : image.name;
  const compare = (): void =>
    router.navigate({
      pathname: '/compare',
      params: { job: image.jobId, item: item.id },
    });
  return (
    <RowFrame order={item.order}>
      <Row>
        <Tappable
          accessibilityHint="Compares before and after"
          onPress={compare}
          style={styles.summary}
        >
          <Thumbnail item={item} width={rowThumbnail} />
          <View style={styles.words}>
            <Label strong numberOfLines={2} ellipsizeMode="middle">
              {name}
            </Label>
            <Label small>
              {formatBytes(item.bytes)} → {formatBytes(image.bytes)}
            </Label>
            <Label small tone="muted">
              {changeInSize(item.bytes, image.bytes)} · {dimensionsOf(image)}
            </Label>
          </View>
        </Tappable>
        <IconButton
          icon="information-circle-outline"
          label={`Details of ${name}`}
          onPress={onDetails}
        />
      </Row>
      {gone ? (
        <Chip tone="danger" label="File is gone" />
      ) : (
        <OutputChips output={isPage ? { ...image, renamed: false } : image} />
      )}
      <MissedTarget record={record} output={image} />
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
