import { setStringAsync } from 'expo-clipboard';
import { strFromU8 } from 'fflate';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { jobManager } from '@/atoms/jobs';
import { space } from '@/constants';
import { device } from '@/device';
import { joinPages } from '@/engine/joinPages';
import { textOf } from '@/engine/model/lookups';
import type { JobRecord, OcrResult } from '@/engine/model/record';
import type { SourceItem } from '@/engine/model/sourceItem';
import { attempt, toast } from '@/helpers/toasts';
import { useLoaded } from '@/hooks/useLoaded';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { PageText } from './PageText';

/** By result id; null where the system removed the file. */
const loadTexts = async (
  results: OcrResult[],
): Promise<Map<string, string | null>> => {
  const texts = await Promise.all(
    results.map(({ uri }) =>
      device.files.read(uri).then(strFromU8, () => null),
    ),
  );
  return new Map(results.map(({ id }, index) => [id, texts[index] ?? null]));
};

const copy = async (jobId: string, text: string): Promise<void> => {
  if (!(await setStringAsync(text).catch(() => false))) {
    return toast('danger', 'The text could not be copied. Share it as .txt.');
  }
  toast('good', 'Copied.');
  await jobManager.noteTextCopied(jobId);
};

interface Props {
  record: JobRecord;
  reading?: boolean;
  errorOf: (item: SourceItem) => string | null;
  /** Stands above the pages. */
  children: ReactNode;
}

export const TextResult = ({
  record,
  reading = false,
  errorOf,
  children,
}: Props): ReactNode => {
  const loaded = useLoaded(loadTexts, record.texts).value;
  const pages = record.items.map((item) => {
    const result = textOf(record, item);
    return {
      item,
      text: result && loaded?.get(result.id),
      error: errorOf(item),
      coming: reading || result !== undefined,
    };
  });
  const all = joinPages(pages.map(({ text }) => text));

  const footer = (
    <ButtonRow>
      <Button
        icon="share-outline"
        label="Share as .txt"
        disabled={reading || !all}
        onPress={() => attempt(jobManager.shareText(record.job.id, all))}
      />
      <Button
        kind="primary"
        icon="copy-outline"
        label="Copy all"
        disabled={reading || !all}
        onPress={() => attempt(copy(record.job.id, all))}
      />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <ScrollView
        focusable
        testID="pages"
        contentContainerStyle={styles.content}
      >
        {children}
        {/\d/.test(all) && (
          <Notice
            tone="muted"
            message="Figures can be misread. Check them against the picture."
          />
        )}
        {pages.map((page) => (
          <PageText key={page.item.id} {...page} />
        ))}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.md },
});
