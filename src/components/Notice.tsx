import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import type { IconName, Tone } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Label } from './Label';
import { Row } from './Row';

const icons: Record<Tone, IconName> = {
  muted: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  message: string;
  /** It is the first thing to read on its screen. */
  leading?: boolean;
  /** Quiet buttons that answer the message. */
  children?: ReactNode;
  /** A button that stands beside a short message. */
  trailing?: ReactNode;
}

export const Notice = ({
  tone,
  message,
  leading,
  children,
  trailing,
}: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Row
      style={[
        styles.notice,
        trailing !== undefined && styles.oneLine,
        { backgroundColor: palette[`${tone}Tint`] },
      ]}
    >
      <Icon name={icons[tone]} size={20} tone={tone} />
      <View style={styles.body}>
        <Label small={!leading} strong={leading} role="alert">
          {message}
        </Label>
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      </View>
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: 12, borderRadius: radius.md },
  oneLine: { alignItems: 'center', paddingVertical: space.xs },
  body: { flex: 1 },
  actions: { columnGap: space.lg, rowGap: 0 },
});
