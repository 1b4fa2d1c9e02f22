import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { withPreset } from '@/engine/model/presets';
import { Button } from '../Button';
import { useJobSettings } from './useSettingsForm';

/** The way back from a preset, which sets choices that are out of sight. */
export const ResetButton = (): ReactNode => {
  const { draft, replace } = useJobSettings();
  const changed = Object.keys(draft.changedFields).some(
    (name) => name !== 'privacy',
  );
  const button = (): ReactNode =>
    changed && (
      <Button
        kind="quiet"
        label="Reset"
        aria-label="Reset settings"
        style={styles.button}
        onPress={() => replace(withPreset(draft, {}))}
      />
    );
  return <Stack.Screen options={{ headerRight: button }} />;
};

const styles = StyleSheet.create({ button: { paddingHorizontal: space.md } });
