import type { ReactNode } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';
import type { Saving } from './useSaving';

export const SaveAgainSheet = ({
  saving: { repeat, saveAgain, dropRepeat },
}: {
  saving: Saving;
}): ReactNode =>
  repeat && (
    <ConfirmSheet
      title="Already saved"
      message="You have saved these results. Saving again makes a second copy."
      action="Save again"
      onConfirm={() => saveAgain(repeat)}
      onClose={dropRepeat}
    />
  );
