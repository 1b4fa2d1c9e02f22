import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import type { Check } from './contracts';
import { Button } from '../Button';
import { Chip, type ChipProps } from '../Chip';
import { Label } from '../Label';
import { Row } from '../Row';
import { detailsOf } from './report';
import type { CheckState } from './useOutcomes';

const chips: Record<CheckState['status'], ChipProps> = {
  waiting: { label: 'Not run' },
  running: { label: 'Running', tone: 'accent' },
  skipped: { label: 'Not on this device' },
  passed: { label: 'Passed', tone: 'good', icon: 'checkmark-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-outline' },
};

interface Props {
  check: Check;
  state: CheckState;
  disabled: boolean;
  onTry(): void;
}

export const CheckRow = ({
  check: { title, instruction },
  state,
  disabled,
  onTry,
}: Props): ReactNode => (
  <Row testID="check">
    <View style={styles.words}>
      <Label>{title}</Label>
      {instruction && (
        <Label small tone="muted">
          {instruction}
        </Label>
      )}
      <Chip {...chips[state.status]} />
      {detailsOf(state).map((line) => (
        <Label
          key={line}
          small
          selectable
          tone={state.status === 'failed' ? 'danger' : 'text'}
        >
          {line}
        </Label>
      ))}
    </View>
    {instruction && (
      <Button
        label="Try"
        aria-label={`Try: ${title}`}
        disabled={disabled}
        onPress={onTry}
      />
    )}
  </Row>
);

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
