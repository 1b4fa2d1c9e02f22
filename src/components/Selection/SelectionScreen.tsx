import { Stack, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { draftAtom } from '@/atoms/draft';
import type { OpenDraft } from '@/atoms/draft';
import { processDraft, startingFields } from '@/atoms/processing';
import { space } from '@/constants';
import { totalBytes } from '@/engine/model/lookups';
import { settingsFormSchema } from '@/engine/model/settingsForm';
import { formatBytes } from '@/engine/units';
import { actionWords } from '@/helpers/actions';
import { openJob } from '@/helpers/openJob';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { GoHome } from '../Shell/GoHome';
import { ActionSheet } from './ActionSheet';
import { AddButtons } from './AddButtons';
import { ItemGrid } from './ItemGrid';
import { SelectionNotices } from './SelectionNotices';

const proceed = async (draft: OpenDraft): Promise<void> => {
  if (draft.action !== 'ocr') return router.navigate('/job-settings');
  // Reading text has no settings to ask for.
  const settings = settingsFormSchema.parse(startingFields(draft));
  if (await processDraft(draft, settings)) openJob(draft.id);
};

export const SelectionScreen = (): ReactNode => {
  const draft = useAtomValue(draftAtom);
  const [openedEmpty] = useState(draft === null);
  const [choosing, setChoosing] = useState(false);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  if (!draft) return openedEmpty && <GoHome />;

  const { items, arriving, action } = draft;
  const total = items.length + arriving;
  const footer = (
    <ButtonRow>
      <Button
        icon="chevron-up-outline"
        label={actionWords[action].choice}
        aria-label={`Action: ${actionWords[action].choice}`}
        onPress={() => setChoosing(true)}
      />
      <Button
        kind="primary"
        label="Continue"
        disabled={arriving > 0 || items.length === 0}
        onPress={() => attempt(proceed(draft))}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title: `${total} selected` }} />
      <Animated.ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
      >
        {total === 0 && (
          <EmptyState
            icon="images-outline"
            message="Nothing is selected. Add JPEG, PNG or WebP photos, or scan a page."
          />
        )}
        <AddButtons />
        <SelectionNotices draft={draft} />
        {arriving > 0 && (
          <ProgressBar label="Reading photos" fraction={items.length / total} />
        )}
        {items.length > 0 && (
          <Label small tone="muted">
            {formatBytes(totalBytes(items))}
            {items.length > 1 && ' in all. Hold and drag to reorder.'}
          </Label>
        )}
        <ItemGrid draft={draft} scroller={scroller} />
      </Animated.ScrollView>
      {choosing && (
        <ActionSheet current={action} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: space.md, paddingTop: space.sm },
});
