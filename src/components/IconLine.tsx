import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { Icon } from './Icon';
import type { IconName } from '@/constants';
import { Label } from './Label';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** Stands at the end of the line. */
  children?: ReactNode;
}

export const IconLine = ({
  icon,
  title,
  detail,
  children,
}: Props): ReactNode => (
  <Row style={styles.line}>
    <Icon name={icon} size={24} />
    <View style={styles.words}>
      <Label strong>{title}</Label>
      <Label small tone="muted">
        {detail}
      </Label>
    </View>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  line: { gap: space.md },
  words: { flex: 1 },
});
