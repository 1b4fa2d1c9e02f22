import type { ReactNode } from 'react';
import type { JobRecord } from '@/engine/model/record';
import { selectAgain } from '@/components/Job/selectAgain';
import { attempt } from '@/helpers/toasts';
import { ToolButton } from '../ToolButton';

export const UseAgainButton = ({
  record,
}: {
  record: JobRecord;
}): ReactNode => (
  <ToolButton
    icon="options-outline"
    label="Use again"
    accessibilityHint="Selects the same pictures for other settings"
    onPress={() => attempt(selectAgain(record))}
  />
);
