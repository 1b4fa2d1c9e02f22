import type { ReactNode } from 'react';
import { sizeInUnit } from '@/engine/model/sizeInUnit';
import { splitTypedSize } from '@/engine/typedNumber';
import { Columns } from './Columns';
import { FormNumber } from './FormNumber';
import { FormPills, FormSwitch, Hint } from './formParts';
import { optionsOf } from './settingsWords';
import { useJobSettings } from './useSettingsForm';

const fitHints = {
  crop: 'Fills the size, and cuts off what does not fit.',
  pad: 'Shows the whole picture, with white around it.',
  stretch: 'Fills the size, and distorts a picture of another shape.',
};

export const ExactFields = (): ReactNode => {
  const { fields, change } = useJobSettings();
  const { unit, lockRatio, fit } = fields;
  const inputMode = unit === 'mm' ? 'decimal' : 'numeric';
  const tidyWidth = (): void => {
    const size = splitTypedSize(fields.width);
    if (size) change({ width: size.width });
  };
  return (
    <>
      <Columns>
        <FormNumber
          name="width"
          label={`Width (${unit})`}
          inputMode={inputMode}
          // "200x230" fills both fields, and stays as typed until this one is left.
          onChangeText={(width) => change({ ...splitTypedSize(width), width })}
          onLeave={tidyWidth}
        />
        <FormNumber
          name="height"
          label={`Height (${unit})`}
          inputMode={inputMode}
        />
        <FormNumber
          name="dpi"
          label="DPI"
          placeholder={unit === 'px' ? 'Optional' : undefined}
        />
      </Columns>
      <FormPills
        name="unit"
        label="Unit"
        options={optionsOf({ px: 'px', mm: 'mm' })}
        onChange={(to) => change(sizeInUnit(fields, to))}
      />
      {!lockRatio && (
        <>
          <FormPills
            name="fit"
            label="Fit"
            options={optionsOf({
              crop: 'Crop',
              pad: 'Fit on white',
              stretch: 'Stretch',
            })}
          />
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
