import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { jobManager } from '@/atoms/jobs';
import { extractText } from '@/atoms/text';
import { space } from '@/constants';
import { isReadable, outputsOf, presentBundle } from '@/engine/model/lookups';
import { outputOf } from '@/engine/model/outputs';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { UseAgainButton } from '../Job/UseAgainButton';
import { Row } from '../Row';
import { ToolButton } from '../ToolButton';
import { OtherPlaceButton } from './OtherPlaceButton';
import { ShareZipButton } from './ShareZipButton';

export const MoreActions = ({ record }: { record: JobRecord }): ReactNode => {
  const { job, items, settings } = record;
  const outputs = outputsOf(record);
  const readText = (): void => {
    extractText(job.id);
    router.navigate({ pathname: '/text', params: { job: job.id } });
  };
  if (!items.some(isReadable)) return null;
  return (
    <Row style={styles.actions}>
      {presentBundle(record) && outputOf(settings).paged && (
        <ToolButton
          icon="open-outline"
          label="Open PDF"
          onPress={() => attempt(jobManager.openResult(job.id))}
        />
      )}
      <OtherPlaceButton record={record} />
      {outputs.length > 1 && <ShareZipButton jobId={job.id} />}
      <ToolButton icon="text-outline" label="Extract text" onPress={readText} />
      <UseAgainButton record={record} />
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', gap: space.xs },
});
