import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { changeFields } from '@/atoms/changeSettings';
import { commonLimitsKB } from '@/engine/model/defaultFields';
import { qualityRange } from '@/engine/model/settings';
import { limitAsTyped } from '@/engine/typedNumber';
import { limitWords } from '@/helpers/verdictWords';
import { fieldHeight } from '../Field';
import { Label } from '../Label';
import { PillGroup } from '../PillGroup';
import { Row } from '../Row';
import { Segments } from '../Segments';
import { SteppedSlider } from '../SteppedSlider';
import { NumberProblem } from './FormNumber';
import { Hint } from './formParts';
import { LimitRange, limitOf } from './LimitRange';
import { SideScroll } from './SideScroll';
import { useSettingsForm } from './useSettingsForm';

const CommonLimits = (): ReactNode => {
  const form = useSettingsForm();
  const { most, least, isShare } = limitOf(form);
  const isSet = !isShare && !form.problems.has(most);
  return (
    <>
      <NumberProblem of={[most, least]} />
      <SideScroll>
        <PillGroup
          label="Common limits"
          options={commonLimitsKB[most].map((kb) => [kb, limitWords(kb)])}
          value={isSet ? form.settings.targetKB : null}
          onChange={(kb) => kb && changeFields({ [most]: limitAsTyped(kb) })}
        />
      </SideScroll>
    </>
  );
};

const answerWidth = 196;

/** The one question that stays open. Both modes take the same room, so the picture holds still. */
export const SizeQuestion = (): ReactNode => {
  const { mode, quality } = useSettingsForm().fields;
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Row wrap>
        <Segments<typeof mode>
          label="Mode"
          options={[
            ['target', 'Size', 'Target size'],
            ['quality', 'Quality'],
          ]}
          value={mode}
          onChange={(to) => changeFields({ mode: to })}
        />
        <View style={[styles.answer, { flexBasis: answerWidth * fontScale }]}>
          {mode === 'target' ? (
            <LimitRange />
          ) : (
            <View style={styles.quality}>
              <Label strong>Quality {quality}</Label>
              <Hint>Lower makes a smaller file</Hint>
            </View>
          )}
        </View>
      </Row>
      {mode === 'target' ? (
        <CommonLimits />
      ) : (
        <SteppedSlider
          label="Quality"
          range={qualityRange}
          value={quality}
          onChange={(to) => changeFields({ quality: to })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: fieldHeight,
  },
  quality: { alignItems: 'flex-end' },
});
