import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { isReadable, itemLabel, outputsOf } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { formatBytes } from '@/engine/units';
import { actionWords } from '@/helpers/actions';
import { openJob } from '@/helpers/openJob';
import { countOf, outputWords, shortName } from '@/helpers/words';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Thumbnail } from '../Thumbnail';
import { jobChips } from './jobChips';

const nameOf = (record: JobRecord): string => {
  const outputs = outputsOf(record).map(({ name }) => name);
  const [first = '', ...rest] =
    outputs.length > 0 ? outputs : record.items.map(itemLabel);
  return shortName(first, 22) + (rest.length > 0 ? ` +${rest.length}` : '');
};

const contentsOf = (record: JobRecord): string => {
  const { job, items } = record;
  if (outputsOf(record).length === 0) return countOf(items.length, 'file');
  const less = job.totalInBytes - job.totalOutBytes;
  return [
    outputWords(record),
    formatBytes(job.totalOutBytes),
    ...(less > 0 ? [`${formatBytes(less)} smaller`] : []),
  ].join(' · ');
};

export const JobRow = ({ record }: { record: JobRecord }): ReactNode => {
  const { job, items } = record;
  return (
    <Tappable testID="job" onPress={() => openJob(job.id)} style={styles.row}>
      <Thumbnail item={items.find(isReadable)} width={64} />
      <View style={styles.words}>
        <Label strong numberOfLines={1}>
          {nameOf(record)}
        </Label>
        <Label small tone="muted">
          {contentsOf(record)}
        </Label>
        <Label small tone="muted">
          {actionWords[job.action].title} ·{' '}
          {dayjs(job.createdAt).format('D MMM YYYY, HH:mm')}
        </Label>
        <Row wrap style={styles.chips}>
          {jobChips(record).map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Row>
      </View>
      <Icon name="chevron-forward-outline" size={18} tone="outline" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  chips: { gap: space.xs, marginTop: 2 },
});
