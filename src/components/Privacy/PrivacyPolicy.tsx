import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { FormScroll } from '../FormScroll';
import { Heading } from '../Heading';
import { Label } from '../Label';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { policy } from './policy';

const List = ({ points }: { points: string[] }): ReactNode => (
  <View role="list" style={styles.list}>
    {points.map((point) => (
      <Row key={point} role="listitem" style={styles.point}>
        <Label aria-hidden>•</Label>
        <Label selectable style={styles.words}>
          {point}
        </Label>
      </Row>
    ))}
  </View>
);

export const PrivacyPolicy = (): ReactNode => (
  <Screen>
    <Stack.Screen options={{ title: 'Privacy policy' }} />
    <FormScroll>
      {policy.map(({ title, blocks }, part) => (
        <View key={part} style={styles.part}>
          {title && <Heading>{title}</Heading>}
          {blocks.map((block, at) =>
            typeof block === 'string' ? (
              <Label key={at} selectable>
                {block}
              </Label>
            ) : (
              <List key={at} points={block} />
            ),
          )}
        </View>
      ))}
    </FormScroll>
  </Screen>
);

const styles = StyleSheet.create({
  part: { gap: space.sm },
  list: { gap: space.xs },
  point: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
