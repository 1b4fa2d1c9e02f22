import { useState } from 'react';
import type { ReactNode } from 'react';
import { pickLike, scanLike, selectAgain } from '@/atoms/selectAgain';
import type { IconName } from '@/constants';
import { isReadable } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { selectionWords } from '@/helpers/words';
import { IconLine } from '../IconLine';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { ToolButton } from '../ToolButton';

export const UseAgainButton = ({
  record,
}: {
  record: JobRecord;
}): ReactNode => {
  const [asking, setAsking] = useState(false);
  const kept = record.items.filter(isReadable).filter(({ gone }) => !gone);
  const choice = (
    icon: IconName,
    title: string,
    detail: string,
    begin: (record: JobRecord) => Promise<void>,
  ): ReactNode => (
    <Tappable
      onPress={() => {
        setAsking(false);
        attempt(begin(record));
      }}
    >
      <IconLine {...{ icon, title, detail }} />
    </Tappable>
  );
  return (
    <>
      <ToolButton
        icon="options-outline"
        label="Use again"
        accessibilityHint="Starts a new job with this job's settings"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title="Use these settings on" onClose={() => setAsking(false)}>
          {choice('images-outline', 'New photos', 'Pick them now', pickLike)}
          {record.items.some(({ kind }) => kind === 'scan') &&
            choice('scan-outline', 'New pages', 'Scan them now', scanLike)}
          {kept.length > 0 &&
            choice(
              'refresh-outline',
              'The same pictures',
              `${selectionWords(kept)}, as you edited them`,
              selectAgain,
            )}
        </Sheet>
      )}
    </>
  );
};
