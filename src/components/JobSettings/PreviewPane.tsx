import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { applyRemedy, showPicture } from '@/atoms/changeSettings';
import { ResultPreview } from '../ResultPreview/ResultPreview';
import { useSettingsForm } from './useSettingsForm';

const leastPicture = 208;
const caption = 48;

/** The result takes whatever height the controls leave, and they scroll rather than squeeze it. */
export const PreviewPane = (): ReactNode => {
  const { job, shownId } = useSettingsForm();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      testID="preview-pane"
      style={[styles.pane, { minHeight: leastPicture + caption * fontScale }]}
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
