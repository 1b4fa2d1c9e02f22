import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { addPick, pickPhotos } from '@/atoms/picking';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

export const AddButtons = (): ReactNode => (
  <ButtonRow>
    <Button
      icon="add-outline"
      label="Add more"
      onPress={() => attempt(pickPhotos().then(addPick))}
    />
    <Button
      icon="scan-outline"
      label="Scan a page"
      onPress={() => router.navigate('/scanner')}
    />
  </ButtonRow>
);
