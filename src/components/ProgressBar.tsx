import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  label: string;
  fraction: number;
}

export const ProgressBar = ({ label, fraction }: Props): ReactNode => {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: palette.accent },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round },
});
