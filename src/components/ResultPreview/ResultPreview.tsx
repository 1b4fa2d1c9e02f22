import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DraftJob } from '@/atoms/draft';
import { jobManager } from '@/atoms/jobs';
import { prefsAtom } from '@/atoms/prefs';
import { space } from '@/constants';
import type { OwnSettings } from '@/engine/model/settings';
import type { SourceImage } from '@/engine/model/sourceItem';
import { usePalette } from '@/hooks/usePalette';
import { Notice } from '../Notice';
import { Caption } from './Caption';
import { FoundNotice } from './FoundNotice';
import { Overlays } from './Overlays';
import { Pager } from './Pager';
import { PreviewProblems } from './PreviewProblems';
import { Slide } from './Slide';
import { usePreparing } from './usePreparing';
import { usePreviewed } from './usePreviewed';

interface Props extends DraftJob {
  itemId: string | undefined;
  onShow(itemId: string): void;
  onRemedy(itemId: string, change: OwnSettings): void;
}

const Pane = ({
  shown,
  items,
  action,
  settings,
  onShow,
  onRemedy,
}: Props & { shown: SourceImage }): ReactNode => {
  const palette = usePalette();
  const job = { items, action, settings };
  const { namePattern } = useAtomValue(prefsAtom);
  const recipeOf = jobManager.recipesFor(job, settings, namePattern);
  const { page, outOfDate, error } = usePreviewed(job, shown, recipeOf);
  const made = page.find(({ item }) => item.id === shown.id);
  const index = items.indexOf(shown);
  const following = items.slice(
    index + 1,
    index + 1 + jobManager.previews.idleLanes,
  );
  const preparing = usePreparing(following.map(recipeOf));
  const onIndex = (place: number): void => onShow((items[place] ?? shown).id);

  return (
    <View testID={preparing ? 'preparing' : undefined} style={styles.pane}>
      <View style={[styles.stage, { backgroundColor: palette.surface }]}>
        <Pager {...{ items, index, onIndex }}>
          {(item) => (
            <Slide
              {...{ item, settings, outOfDate }}
              page={item === shown ? page : []}
            />
          )}
        </Pager>
        <Overlays item={shown} {...{ settings, outOfDate }} />
      </View>
      <Caption {...{ job, index, made, outOfDate, onIndex }} />
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.notices}
        contentContainerStyle={styles.noticeList}
      >
        {error && <Notice tone="danger" message={error} />}
        {made && (
          <PreviewProblems
            {...{ job, made }}
            onRemedy={(change) => onRemedy(shown.id, change)}
          />
        )}
        {action === 'clean' && (
          <FoundNotice item={shown} privacy={settings.privacy} />
        )}
      </ScrollView>
    </View>
  );
};

/** The file that Process would save, for each picture of the selection. */
export const ResultPreview = (props: Props): ReactNode => {
  const { items, itemId } = props;
  const shown = items.find(({ id }) => id === itemId) ?? items[0];
  return shown && <Pane {...props} shown={shown} />;
};

const styles = StyleSheet.create({
  pane: { flex: 1 },
  stage: { flex: 1, minHeight: 96 },
  notices: { flexGrow: 0, flexShrink: 1 },
  noticeList: { gap: space.xs, paddingHorizontal: space.md },
});
