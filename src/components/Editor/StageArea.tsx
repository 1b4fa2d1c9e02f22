import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StageSize } from './useStageSize';

interface Props {
  testID: string;
  stage: StageSize;
  /** A transparent picture stands on white in both themes. */
  white: boolean;
  children: ReactNode;
}

export const StageArea = ({
  testID,
  stage,
  white,
  children,
}: Props): ReactNode => (
  <View
    testID={testID}
    style={[
      styles.area,
      white && styles.white,
      !stage.measured && styles.unmeasured,
    ]}
    onLayout={({ nativeEvent }) => stage.setArea(nativeEvent.layout)}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  white: { backgroundColor: 'white' },
  unmeasured: { opacity: 0 },
});
