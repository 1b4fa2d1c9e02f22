import { Stack, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { draftAtom } from '@/atoms/draft';
import { processDraft } from '@/atoms/processing';
import { space } from '@/constants';
import type { Draft } from '@/engine/model/draft';
import { isReadable, totalBytes } from '@/engine/model/lookups';
import { formatBytes } from '@/engine/units';
import { openJob } from '@/helpers/openJob';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { GoHome } from '../Shell/GoHome';
import { ActionChooser } from './ActionChooser';
import { AddButtons } from './AddButtons';
import { ItemGrid } from './ItemGrid';
import { SelectionNotices } from './SelectionNotices';
import { StraightenAll } from './StraightenAll';

const proceed = async (draft: Draft): Promise<void> => {
  if (draft.action !== 'ocr') return router.navigate('/job-settings');
  // Reading text has no settings to ask for.
  const id = await processDraft();
  if (id) openJob(id);
};

export const SelectionScreen = (): ReactNode => {
  const draft = useAtomValue(draftAtom);
  const [openedEmpty] = useState(draft === null);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  if (!draft) return openedEmpty && <GoHome />;

  const { items, arriving, action } = draft;
  const total = items.length + arriving;
  const footer = (
    <ButtonRow>
      <ActionChooser action={action} />
      <Button
        kind="primary"
        testID="continue"
        label="Continue"
        disabled={!items.some(isReadable)}
        onPress={() => attempt(proceed(draft))}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title: `${total} selected` }} />
      <Animated.ScrollView
        ref={scroller}
        testID={arriving > 0 ? 'selection' : 'selection-read'}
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
          <StraightenAll draft={draft}>
            <Label small tone="muted">
              {formatBytes(totalBytes(items))}
              {items.length > 1
                ? ' in all. Tap to edit; hold and drag to reorder.'
                : '. Tap to crop, rotate or straighten.'}
            </Label>
          </StraightenAll>
        )}
        <ItemGrid {...{ items, action, scroller }} />
      </Animated.ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: space.md, paddingTop: space.sm },
});
