import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { space } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Label } from './Label';
import { Tappable } from './Tappable';

export interface SwitchRowProps {
  label: string;
  hint: string;
  value: boolean;
  /** Left out where the switch is fixed. */
  onChange?: (value: boolean) => void;
}

/** The whole row is the control, as the switch alone is too small a target. */
export const SwitchRow = ({
  label,
  hint,
  value,
  onChange,
}: SwitchRowProps): ReactNode => {
  const palette = usePalette();
  // react-native-web colours the thumb of a switch that is on by this prop.
  const webLook = { activeThumbColor: palette.onAccent };
  return (
    <Tappable
      repeatable
      role="switch"
      aria-checked={value}
      aria-disabled={!onChange}
      onPress={() => onChange?.(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Label strong>{label}</Label>
        <Label small tone="muted">
          {hint}
        </Label>
      </View>
      <View aria-hidden {...{ inert: true }} style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: palette.outline, true: palette.accentFill }}
          thumbColor={palette.onAccent}
          style={!onChange && styles.fixed}
          {...webLook}
        />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
  fixed: { opacity: 0.5 },
});
