import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { resetSettings } from '@/atoms/changeSettings';
import { space } from '@/constants';
import { hasOwnFields } from '@/engine/model/ownFields';
import { Button } from '../Button';
import { useSettingsForm } from './useSettingsForm';

export const ResetButton = (): ReactNode => {
  const { draft, ownerId } = useSettingsForm();
  const changed = ownerId
    ? hasOwnFields(draft, ownerId)
    : Object.keys(draft.changedFields).some((name) => name !== 'privacy');
  const button = (): ReactNode =>
    changed && (
      <Button
        kind="quiet"
        label="Reset"
        aria-label={ownerId ? 'Reset this picture' : 'Reset settings'}
        style={styles.button}
        onPress={resetSettings}
      />
    );
  return <Stack.Screen options={{ headerRight: button }} />;
};

const styles = StyleSheet.create({ button: { paddingHorizontal: space.md } });
