import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import type { DraftAction } from '@/engine/model/record';
import { actionWords } from '@/helpers/actions';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { ActionSheet } from './ActionSheet';

/** Reads as a setting with its value, so that Continue is the only button in sight. */
export const ActionChooser = ({
  action,
}: {
  action: DraftAction;
}): ReactNode => {
  const [choosing, setChoosing] = useState(false);
  const { choice } = actionWords[action];
  return (
    <>
      <Tappable
        aria-label={`Action: ${choice}`}
        onPress={() => setChoosing(true)}
        style={styles.chooser}
      >
        <View>
          <Label small tone="muted">
            Action:{' '}
          </Label>
          <Row style={styles.value}>
            <Label strong tone="accent">
              {choice}
            </Label>
            <Icon name="chevron-down-outline" size={16} />
          </Row>
        </View>
      </Tappable>
      {choosing && (
        <ActionSheet current={action} onClose={() => setChoosing(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chooser: { justifyContent: 'center' },
  value: { gap: space.xs },
});
