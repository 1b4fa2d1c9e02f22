import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  straightenDraft,
  straighteningAtom,
  undoStraightenDraft,
} from '@/atoms/straightening';
import { stillStraightened } from '@/engine/jobs/draft/straightenAll';
import type { Draft } from '@/engine/model/draft';
import { isEdited } from '@/engine/model/edit';
import { isReadable } from '@/engine/model/lookups';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const outcomeWords = (count: number, total: number): string => {
  if (count === 0) return 'No page edges found. Tap a picture to crop it.';
  const rest = count < total ? ' The rest show no page, or are edited.' : '';
  return `Straightened ${count} of ${total}.${rest}`;
};

interface Props {
  draft: Draft;
  /** Stands beside the button. */
  children: ReactNode;
}

export const StraightenAll = ({ draft, children }: Props): ReactNode => {
  const latest = useAtomValue(straighteningAtom);
  const run = latest?.draftId === draft.id ? latest : null;
  const pictures = draft.items.filter(isReadable);
  const count = run ? stillStraightened(pictures, run.made).length : 0;
  const isRunning = run !== null && run.fraction !== null;
  const showsOutcome = count > 0 || !pictures.every(isEdited);
  return (
    <>
      <Row wrap>
        <View style={styles.hint}>{children}</View>
        <Button
          kind="quiet"
          icon="sparkles-outline"
          label="Straighten all"
          disabled={isRunning || pictures.every(isEdited)}
          onPress={() => straightenDraft(draft.id)}
        />
      </Row>
      {isRunning && (
        <ProgressBar label="Straightening" fraction={run.fraction ?? 0} />
      )}
      {run && !isRunning && showsOutcome && (
        <Notice
          tone={count > 0 ? 'good' : 'muted'}
          message={outcomeWords(count, pictures.length)}
          trailing={
            count > 0 && (
              <Button
                kind="quiet"
                label="Undo"
                aria-label="Undo straightening"
                onPress={() => undoStraightenDraft(run.made)}
              />
            )
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  hint: { flexGrow: 1, flexBasis: 150 },
});
