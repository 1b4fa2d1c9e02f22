import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { Chip, type ChipProps } from '../Chip';
import { Label } from '../Label';
import { Row } from '../Row';
import { CheckButtons } from './CheckButtons';
import { detailsOf } from './report';
import type { Entry } from './sections';
import type { CheckState } from './useOutcomes';

const chips: Record<CheckState['status'], ChipProps> = {
  waiting: { label: 'Not run' },
  running: { label: 'Running', tone: 'accent' },
  skipped: { label: 'Not on this device' },
  passed: { label: 'Passed', tone: 'good', icon: 'checkmark-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-outline' },
};

interface Props {
  check: Entry;
  state: CheckState;
}

export const CheckRow = ({ check, state }: Props): ReactNode => (
  <Row testID="check">
    <View style={styles.words}>
      <Label>{check.title}</Label>
      {check.instruction && (
        <Label small tone="muted">
          {check.instruction}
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
    <CheckButtons check={check} />
  </Row>
);

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
