import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { device } from '@/device';
import type { JobRecord } from '@/engine/jobs/record';
import { asNamedFile } from '@/engine/jobs/saving';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { UseAgainButton } from '../Job/UseAgainButton';
import { Row } from '../Row';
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
    <Row wrap style={styles.actions}>
      {bundle && settings.output === 'pdf' && (
        <Button
          kind="quiet"
          icon="open-outline"
          label="Open PDF"
          onPress={() => attempt(device.outlet.open(asNamedFile(bundle)))}
        />
      )}
      {saving.place === 'gallery' && (
        <Button
          kind="quiet"
          icon="folder-outline"
          label="Save to folder"
          onPress={() => saving.save('files')}
        />
      )}
      {!bundle && images.length > 1 && (
        <Button
          kind="quiet"
          icon="archive-outline"
          label="Share as ZIP"
          onPress={() => setZipping(true)}
        />
      )}
      <Button
        kind="quiet"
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
  actions: { columnGap: space.lg, rowGap: 0 },
});
