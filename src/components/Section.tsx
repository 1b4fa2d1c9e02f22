import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from './Heading';

interface Props {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: Props): ReactNode => (
  <View style={styles.section}>
    <Heading>{title}</Heading>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: 12 } });
