import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { device } from '@/device';
import type { JobRecord } from '@/engine/model/record';
import { asNamedFile } from '@/engine/jobs/saving';
import { attempt } from '@/helpers/toasts';
import { UseAgainButton } from '../Job/UseAgainButton';
import { Row } from '../Row';
import { ToolButton } from '../ToolButton';
import { ShareZipSheet } from './ShareZipSheet';
import type { Saving } from './useSaving';

interface Props {
  record: JobRecord;
  saving: Saving;
}

export const MoreActions = ({ record, saving }: Props): ReactNode => {
  const { job, bundle, images, settings } = record;
  const [zipping, setZipping] = useState(false);
  return (
    <Row style={styles.actions}>
      {bundle && settings.output === 'pdf' && (
        <ToolButton
          icon="open-outline"
          label="Open PDF"
          onPress={() => attempt(device.exporter.open(asNamedFile(bundle)))}
        />
      )}
      {saving.place === 'gallery' && (
        <ToolButton
          icon="folder-outline"
          label="Save to folder"
          onPress={() => saving.save('files')}
        />
      )}
      {!bundle && images.length > 1 && (
        <ToolButton
          icon="archive-outline"
          label="Share as ZIP"
          onPress={() => setZipping(true)}
        />
      )}
      <ToolButton
        icon="text-outline"
        label="Extract text"
        onPress={() =>
          router.navigate({ pathname: '/text', params: { job: job.id } })
        }
      />
      <UseAgainButton record={record} />
      {zipping && (
        <ShareZipSheet jobId={job.id} onClose={() => setZipping(false)} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', gap: space.xs },
});
