import type { ReactNode } from 'react';
import { outputsOf } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { ToolButton } from '../ToolButton';
import { placeLabels, placesFor } from './savePlaces';
import { useSave } from './useSave';

/** Saves where the main button does not, on a device that has two places. */
export const OtherPlaceButton = ({
  record,
}: {
  record: JobRecord;
}): ReactNode => {
  const [usual, other] = placesFor(record);
  const { save, question } = useSave(record, other ?? usual);
  if (!other || outputsOf(record).length === 0) return null;
  return (
    <>
      <ToolButton
        icon={other === 'gallery' ? 'images-outline' : 'folder-outline'}
        label={placeLabels[other]}
        onPress={save}
      />
      {question}
    </>
  );
};
