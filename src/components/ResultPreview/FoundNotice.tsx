import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { FoundLines, FoundSummary } from '../Results/FoundMetadata';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

/** What Clean found in the shown photo: a line, and all of it in a sheet. */
export const FoundNotice = (
  props: ComponentProps<typeof FoundSummary>,
): ReactNode => {
  const [open, setOpen] = useState(false);
  return (
    <Row>
      <Icon name="shield-checkmark-outline" size={20} tone="accent" />
      <View style={styles.summary}>
        <FoundSummary {...props} />
      </View>
      <Button kind="quiet" label="Details" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="What will go" onClose={() => setOpen(false)}>
          <FoundLines {...props} />
        </Sheet>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ summary: { flex: 1 } });
