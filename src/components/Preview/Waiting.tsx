import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { EmptyState } from '../EmptyState';

/** Stands in for a picture that is still being read, or could not be. */
export const Waiting = ({ error }: { error?: string }): ReactNode => {
  const palette = usePalette();
  return (
    <View style={[styles.stage, { backgroundColor: palette.surface }]}>
      {error ? (
        <EmptyState
          icon="image-outline"
          title="This picture cannot be shown"
          message={error}
        />
      ) : (
        <ActivityIndicator
          size="large"
          aria-label="Opening the picture"
          color={palette.accent}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
});
