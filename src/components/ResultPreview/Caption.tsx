import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftJob } from '@/atoms/draft';
import type { Previewed } from '@/atoms/resultPreview';
import { touchTarget } from '@/constants';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Row } from '../Row';
import { contextWords, resultWords } from './previewWords';

interface Props {
  job: DraftJob;
  index: number;
  made?: Previewed;
  outOfDate: boolean;
  onIndex(index: number): void;
}

export const Caption = ({
  job,
  index,
  made,
  outOfDate,
  onIndex,
}: Props): ReactNode => {
  const step = (by: 1 | -1): ReactNode =>
    job.items.length > 1 && (
      <IconButton
        icon={by > 0 ? 'chevron-forward-outline' : 'chevron-back-outline'}
        label={by > 0 ? 'Next picture' : 'Previous picture'}
        repeatable
        disabled={!job.items[index + by]}
        onPress={() => onIndex(index + by)}
      />
    );
  const missing = outOfDate ? 'Making the preview…' : 'No preview';
  return (
    <Row style={styles.caption}>
      {step(-1)}
      <View testID="preview-caption" aria-busy={outOfDate} style={styles.words}>
        <Label
          strong
          aria-live="polite"
          tone={outOfDate ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={styles.line}
        >
          {made ? resultWords(job, made) : missing}
        </Label>
        <Label
          small
          tone="muted"
          maxFontSizeMultiplier={1.3}
          style={styles.line}
        >
          {contextWords(job, index, made)}
        </Label>
      </View>
      {step(1)}
    </Row>
  );
};

const styles = StyleSheet.create({
  caption: { minHeight: touchTarget, gap: 0, paddingVertical: 2 },
  words: { flex: 1 },
  line: { textAlign: 'center' },
});
