import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import { changeOutput } from '@/engine/model/storedJob';
import type { OutputFile } from '@/engine/model/outputFile';
import { safeFileName } from '@/engine/names';
import { attempt } from '@/helpers/toasts';
import { Field } from '../Field';

export const BundleName = ({ bundle }: { bundle: OutputFile }): ReactNode => {
  const [typed, setTyped] = useState<string | null>(null);
  const extension = bundle.uri.slice(bundle.uri.lastIndexOf('.') + 1);
  return (
    <Field
      label="File name"
      value={typed ?? bundle.name}
      onChangeText={(text) => {
        setTyped(text);
        attempt(
          changeOutput(jobManager.storedJob(bundle.jobId), bundle.id, {
            name: safeFileName(text, extension),
          }),
        );
      }}
      // Shows the safe name that the typing became.
      onBlur={() => setTyped(null)}
    />
  );
};
