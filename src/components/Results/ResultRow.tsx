import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasResult, itemLabel, presentBundle } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import type { JobRecord } from '@/engine/model/record';
import type { SourceImage } from '@/engine/model/sourceItem';
import { formatBytes } from '@/engine/units';
import { missWords } from '@/helpers/verdictWords';
import { changeInSize, dimensionsOf, shortName } from '@/helpers/words';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { OutputChips } from './OutputChips';
import { ResultThumbnail } from './ResultThumbnail';
import { RowFrame, rowThumbnail } from './RowFrame';

interface Props {
  record: JobRecord;
  item: SourceImage;
  image: OutputFile;
  onDetails: () => void;
  /** Left out where the name is not the user's to change here. */
  onRename?: () => void;
}

export const ResultRow = ({
  record,
  item,
  image,
  onDetails,
  onRename,
}: Props): ReactNode => {
  const isPage = presentBundle(record) && record.settings.output === 'pdf';
  const name = isPage ? itemLabel(item) : image.name;
  const compare = (): void =>
    router.navigate({
      pathname: '/compare',
      params: { job: image.jobId, item: item.id },
    });
  return (
    <RowFrame order={item.order}>
      <Row style={styles.line}>
        <View style={styles.words}>
          <Tappable
            accessibilityHint="Compares before and after"
            onPress={compare}
            style={styles.summary}
          >
            <ResultThumbnail image={image} side={rowThumbnail} />
            <View style={styles.words}>
              <Label strong numberOfLines={1} ellipsizeMode="middle">
                {shortName(name, 24)}
              </Label>
              <Label small>
                {formatBytes(item.bytes)} → {formatBytes(image.bytes)}
              </Label>
              <Label small tone="muted">
                {changeInSize(item.bytes, image.bytes)} · {dimensionsOf(image)}
              </Label>
            </View>
          </Tappable>
          {hasResult(record, item) ? (
            <OutputChips
              output={isPage ? { ...image, renamed: false } : image}
              before={item.bytes}
            />
          ) : (
            <Chip tone="danger" label="File is gone" />
          )}
        </View>
        <View>
          <IconButton
            icon="information-circle-outline"
            label={`Details of ${name}`}
            onPress={onDetails}
          />
          {onRename && (
            <IconButton
              icon="create-outline"
              label={`Rename ${name}`}
              onPress={onRename}
            />
          )}
        </View>
      </Row>
      {item.error !== null && (
        <Label small tone="danger">
          {item.error}
        </Label>
      )}
      {image.targetMet === false && !image.gone && (
        <Notice
          tone="warning"
          message={missWords(image.bytes, record.settings.targetKB ?? 0)}
        />
      )}
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  line: { gap: 0, alignItems: 'flex-start' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
