import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isReadable } from '@/engine/model/lookups';
import type { Job, JobRecord } from '@/engine/model/record';
import { formatBytes } from '@/engine/units';
import { actionWords } from '@/helpers/actions';
import { openJob } from '@/helpers/openJob';
import { countOf } from '@/helpers/words';
import { Chip } from '../Chip';
import type { ChipProps } from '../Chip';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Thumbnail } from '../Thumbnail';

const statusChips: Partial<Record<Job['status'], ChipProps>> = {
  running: { label: 'Running', tone: 'accent' },
  cancelled: { label: 'Cancelled', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
};

export const JobRow = ({ record }: { record: JobRecord }): ReactNode => {
  const { job, items } = record;
  const saved = job.totalInBytes - job.totalOutBytes;
  const chip = statusChips[job.status];
  return (
    <Tappable testID="job" onPress={() => openJob(job.id)} style={styles.row}>
      <Thumbnail item={items.find(isReadable)} width={56} />
      <View style={styles.words}>
        <Row wrap style={styles.title}>
          <Label strong>{actionWords[job.action].title}</Label>
          {chip && <Chip {...chip} />}
        </Row>
        <Label small tone="muted">
          {countOf(items.length, 'file')}
          {job.action !== 'ocr' &&
            saved > 0 &&
            ` · ${formatBytes(saved)} saved`}
        </Label>
        <Label small tone="muted">
          {dayjs(job.createdAt).format('D MMM YYYY, HH:mm')}
        </Label>
      </View>
      <Icon name="chevron-forward-outline" size={18} tone="outline" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  title: { rowGap: 0 },
});
