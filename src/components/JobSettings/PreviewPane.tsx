import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { applyRemedy, showPicture } from '@/atoms/changeSettings';
import { ResultPreview } from '../ResultPreview/ResultPreview';
import { useSettingsForm } from './useSettingsForm';

const leastShare = 0.34;

/** The result takes whatever height the controls leave, and never less than a third. */
export const PreviewPane = (): ReactNode => {
  const { job, shownId } = useSettingsForm();
  const { height } = useWindowDimensions();
  return (
    <View
      testID="preview-pane"
      style={[styles.pane, { minHeight: height * leastShare }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <ResultPreview
          {...job}
          itemId={shownId}
          onShow={showPicture}
          onRemedy={applyRemedy}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ pane: { flexGrow: 1 } });
