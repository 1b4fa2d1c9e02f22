import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import type { TappableProps } from '../Tappable';
import { useScanCount } from './useScanCount';

export const DoneButton = ({ disabled, style }: TappableProps): ReactNode => {
  const { count } = useScanCount();
  return (
    <Button
      label={`Done (${count})`}
      disabled={count === 0 || disabled}
      style={style}
      onPress={() => router.dismissTo('/selection')}
    />
  );
};
