import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import type { ComponentRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showPicture } from '@/atoms/changeSettings';
import { draftAtom } from '@/atoms/draft';
import { settingsFormAtom, settingsViewAtom } from '@/atoms/settingsForm';
import { store } from '@/atoms/store';
import { space } from '@/constants';
import { actionWords } from '@/helpers/actions';
import { FormScroll } from '../FormScroll';
import { Screen } from '../Screen';
import { GoHome } from '../Shell/GoHome';
import { BatchNotices } from './BatchNotices';
import { PresetStrip } from './presets/PresetStrip';
import { PreviewPane } from './PreviewPane';
import { ProcessButton } from './ProcessButton';
import { ReachSwitch } from './ReachSwitch';
import { ResetButton } from './ResetButton';
import { SettingRows } from './SettingRows';
import { OpenSheet } from './sheets/OpenSheet';
import { PrivacyChoices } from './sheets/PrivacyChoices';
import { SizeQuestion } from './SizeQuestion';
import { useSettingsForm } from './useSettingsForm';

const Settings = (): ReactNode => {
  const { action } = useSettingsForm().job;
  const { sheet } = useAtomValue(settingsViewAtom);
  const scroller = useRef<ComponentRef<typeof FormScroll>>(null);
  useEffect(() => {
    const { shownId } = store.get(settingsFormAtom);
    if (shownId) showPicture(shownId);
    return () => store.set(settingsViewAtom, {});
  }, []);
  // A sheet leaves room for the picture, which may have been scrolled away.
  useEffect(() => {
    if (sheet) scroller.current?.scrollTo({ y: 0 });
  }, [sheet]);

  return (
    <Screen footer={<ProcessButton />}>
      <Stack.Screen options={{ title: actionWords[action].title }} />
      <FormScroll ref={scroller} contentContainerStyle={styles.content}>
        <PreviewPane />
        <View style={styles.controls}>
          {action === 'clean' ? (
            <PrivacyChoices />
          ) : (
            <>
              <ResetButton />
              <ReachSwitch />
              <PresetStrip />
              <SizeQuestion />
              <BatchNotices />
            </>
          )}
          <SettingRows />
        </View>
      </FormScroll>
      <OpenSheet />
    </Screen>
  );
};

export const JobSettingsScreen = (): ReactNode => {
  const [hasSelection] = useState(() => store.get(draftAtom) !== null);
  return hasSelection ? <Settings /> : <GoHome />;
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
});
