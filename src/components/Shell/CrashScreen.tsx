import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { reasonOf } from '@/engine/failure';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export const CrashScreen = ({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactNode => (
  <EmptyState
    icon="bandage-outline"
    title="Something went wrong"
    message={`Your photos and finished jobs are safe. (${reasonOf(error)})`}
  >
    <Button
      kind="primary"
      label="Back to Home"
      onPress={() => {
        resetErrorBoundary();
        router.dismissTo('/');
      }}
    />
  </EmptyState>
);
