import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { changeFields } from '@/atoms/changeSettings';
import { printDpi } from '@/engine/model/defaultFields';
import type { ChangedFields } from '@/engine/model/settingsFields';
import { splitTypedSize } from '@/engine/typedNumber';
import { Row } from '../../Row';
import { Segments } from '../../Segments';
import { FormNumber, NumberProblem } from '../FormNumber';
import { FormPills, FormSwitch, Hint } from '../formParts';
import { optionsOf } from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';

const fits = optionsOf({
  crop: 'Crop',
  pad: 'Fit on white',
  stretch: 'Stretch',
});

const fitHints = {
  crop: 'Fills the size, and cuts off what does not fit.',
  pad: 'Shows the whole picture, with white around it.',
  stretch: 'Fills the size, and distorts another shape.',
};

const numberWidth = 64;

export const ExactFields = (): ReactNode => {
  const { unit, lockRatio, fit, width, dpi } = useSettingsForm().fields;
  const { fontScale } = useWindowDimensions();
  const place = [styles.number, { flexBasis: numberWidth * fontScale }];
  const inputMode = unit === 'mm' ? 'decimal' : 'numeric';
  // The typed numbers stay. Millimetres mean nothing without a density.
  const changeSize = (change: ChangedFields): void =>
    changeFields({
      ...change,
      ...(change.unit === 'mm' && !dpi && { dpi: String(printDpi) }),
    });
  const tidyWidth = (): void => {
    const size = splitTypedSize(width);
    if (size) changeFields({ width: size.width });
  };
  return (
    <>
      <Row wrap>
        <Segments
          label="Unit"
          options={optionsOf({ px: 'px', mm: 'mm' })}
          value={unit}
          onChange={(to) => changeSize({ unit: to })}
        />
        <View style={place}>
          <FormNumber
            name="width"
            label="Width"
            aria-label={`Width (${unit})`}
            inputMode={inputMode}
            // "200x230" fills both fields, and stays as typed until this one is left.
            onChangeText={(text) =>
              changeSize({ ...splitTypedSize(text), width: text })
            }
            onLeave={tidyWidth}
          />
        </View>
        <View style={place}>
          <FormNumber
            name="height"
            label="Height"
            aria-label={`Height (${unit})`}
            inputMode={inputMode}
          />
        </View>
        <View style={place}>
          <FormNumber
            name="dpi"
            label="DPI"
            placeholder={unit === 'px' ? 'Any' : undefined}
          />
        </View>
      </Row>
      <NumberProblem of={['width', 'height', 'dpi']} />
      {!lockRatio && (
        <>
          <FormPills name="fit" label="Fit" options={fits} />
          <Hint>{fitHints[fit]}</Hint>
        </>
      )}
      <FormSwitch
        name="lockRatio"
        label="Lock ratio"
        hint="Keeps each picture’s shape, so one side may come out shorter."
      />
    </>
  );
};

const styles = StyleSheet.create({ number: { flexGrow: 1, minWidth: 0 } });
