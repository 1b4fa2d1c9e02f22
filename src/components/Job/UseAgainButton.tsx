import type { ReactNode } from 'react';
import type { JobRecord } from '@/engine/model/record';
import { selectAgain } from '@/atoms/selectAgain';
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
    accessibilityHint="Selects the same pictures, with this job's settings"
    onPress={() => attempt(selectAgain(record))}
  />
);
