import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { Heading } from './Heading';
import { Icon } from './Icon';
import type { IconName } from '@/constants';
import { Label } from './Label';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: Props): ReactNode => (
  <View style={styles.state}>
    <Icon name={icon} size={40} tone="outline" />
    {title && <Heading style={styles.centred}>{title}</Heading>}
    <Label tone="muted" style={styles.centred}>
      {message}
    </Label>
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: space.lg,
  },
  centred: { textAlign: 'center' },
});
