import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { Button } from '../Button';
import type { Entry } from './sections';
import { useOutcomes } from './useOutcomes';

/** Starts a check that needs a person, or takes their word on what they saw. */
export const CheckButtons = ({ check }: { check: Entry }): ReactNode => {
  const { busy, run, judge } = useOutcomes();
  const button = (label: string, onPress: () => void): ReactNode => (
    <Button
      aria-label={`${label}: ${check.title}`}
      disabled={busy}
      {...{ label, onPress }}
    />
  );
  if (!check.instruction) return null;
  if ('run' in check) return button('Try', () => void run([check]));
  return (
    <View style={styles.verdicts}>
      {button('Works', () => judge(check, true))}
      {button('Fails', () => judge(check, false))}
    </View>
  );
};

const styles = StyleSheet.create({ verdicts: { gap: space.sm } });
