import type { ReactNode } from 'react';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { Saving } from './useSaving';

export const SaveButtons = ({ saving }: { saving: Saving }): ReactNode => (
  <ButtonRow>
    <Button
      icon="share-outline"
      label="Share"
      disabled={saving.busy}
      onPress={saving.share}
    />
    <Button
      kind="primary"
      icon="download-outline"
      label={saving.place === 'gallery' ? 'Save to gallery' : 'Save'}
      disabled={saving.busy}
      onPress={() => saving.save(saving.place)}
    />
  </ButtonRow>
);
