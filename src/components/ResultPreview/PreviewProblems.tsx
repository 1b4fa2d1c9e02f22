import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DraftJob } from '@/atoms/draft';
import type { Previewed } from '@/atoms/resultPreview';
import { remediesFor } from '@/engine/jobs/remedies';
import type { OutputNote } from '@/engine/model/outputFile';
import type { Problem } from '@/engine/model/remedy';
import type { OwnSettings } from '@/engine/model/settings';
import { settingsOf } from '@/engine/model/sourceItem';
import { remedyWords } from '@/helpers/remedyWords';
import { missWords } from '@/helpers/verdictWords';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  job: DraftJob;
  made: Previewed;
  onRemedy(change: OwnSettings): void;
}

interface Trouble {
  message: string;
  /** Where a change of settings may put it right. */
  problem?: Problem;
}

const noted: Partial<Record<OutputNote, Trouble>> = {
  textTooSmall: {
    message: 'The text is too small to read well.',
    problem: 'textTooSmall',
  },
  whiteBackground: {
    message: 'Its transparency becomes white.',
    problem: 'lostTransparency',
  },
  firstFrame: { message: 'Only the first frame is kept.' },
  reduced: { message: 'It is too large to keep whole.' },
  nowLossy: { message: 'It will no longer be lossless.' },
  pixelsNotKept: { message: 'Its exact pixels cannot be kept.' },
};

const missOf = (
  { items, settings }: DraftJob,
  { item, recipe, result }: Previewed,
): Trouble | undefined => {
  const { targetKB } = settingsOf(settings, item);
  // The others make up for a picture that is over its share.
  const standsAlone = !recipe.sharesLimit || items.length === 1;
  const isOver = result.bytes > (recipe.limit?.max ?? Infinity);
  return targetKB && standsAlone && isOver
    ? { message: missWords(result.bytes, targetKB), problem: 'overTarget' }
    : undefined;
};

/** What is wrong with the result, with the likeliest change that would put it right. */
export const PreviewProblems = ({ job, made, onRemedy }: Props): ReactNode => {
  const { item, recipe, result } = made;
  const { size, format, bytes, notes } = result;
  const outcome = {
    ...{ ...size, bytes, notes },
    mime: `image/${format}`,
    limit: recipe.limit?.max ?? null,
  };
  const troubles = [missOf(job, made), ...notes.map((note) => noted[note])];
  return troubles
    .filter((trouble) => trouble !== undefined)
    .map(({ message, problem }) => {
      const [remedy] = problem
        ? remediesFor(problem, item, job.settings, outcome)
        : [];
      const button = remedy && (
        <Button
          kind="quiet"
          label={remedyWords(remedy.kind, [size])}
          onPress={() => onRemedy(remedy.change)}
          style={styles.remedy}
        />
      );
      return (
        <Notice
          key={message}
          tone="warning"
          message={message}
          trailing={button ?? null}
        />
      );
    });
};

const styles = StyleSheet.create({ remedy: { maxWidth: '40%' } });
