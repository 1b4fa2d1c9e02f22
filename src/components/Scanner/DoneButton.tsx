import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { useScanCount } from './useScanCount';

export const DoneButton = ({ disabled }: { disabled?: boolean }): ReactNode => {
  const { count } = useScanCount();
  return (
    <Button
      label={`Done (${count})`}
      disabled={count === 0 || disabled}
      onPress={() => router.dismissTo('/selection')}
    />
  );
};
