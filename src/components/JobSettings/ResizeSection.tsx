import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '../Label';
import { Row } from '../Row';
import { Section } from '../Section';
import { FormNumber, FormPills, FormSwitch, useFields } from './formParts';

const choices = [
  ['auto', 'Auto'],
  ['none', 'None'],
  ['longest', 'Longest side'],
  ['exact', 'Exact W×H'],
] as const;

const ExactFields = (): ReactNode => (
  <>
    <Row style={styles.pair}>
      <View style={styles.half}>
        <FormNumber name="width" label="Width (px)" />
      </View>
      <View style={styles.half}>
        <FormNumber name="height" label="Height (px)" />
      </View>
    </Row>
    <FormSwitch
      name="lockRatio"
      label="Lock ratio"
      hint="On, each photo fits inside this size. Off, it is exactly this size."
    />
    {!useFields().lockRatio && (
      <FormPills
        name="fit"
        label="Fit"
        options={[
          ['crop', 'Crop to fill'],
          ['stretch', 'Stretch'],
        ]}
      />
    )}
  </>
);

export const ResizeSection = (): ReactNode => {
  const { mode, resize } = useFields();
  return (
    <Section title="Resize">
      <FormPills
        name="resize"
        label="Resize"
        options={mode === 'target' ? choices : choices.slice(1)}
      />
      {resize === 'auto' && (
        <Label small tone="muted">
          Picks the dimensions that look best at this file size.
        </Label>
      )}
      {resize === 'longest' && (
        <FormNumber name="longestPx" label="Longest side (px)" />
      )}
      {resize === 'exact' && <ExactFields />}
    </Section>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
