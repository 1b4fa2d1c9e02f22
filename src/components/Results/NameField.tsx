import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import type { OutputFile } from '@/engine/model/outputFile';
import { attempt } from '@/helpers/toasts';
import { Field } from '../Field';
import type { FieldProps } from '../Field';

export const NameField = ({
  output,
  ...props
}: Pick<FieldProps, 'inSheet' | 'onSubmitEditing'> & {
  output: OutputFile;
}): ReactNode => {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Field
      {...props}
      label="File name"
      value={typed ?? output.name}
      onChangeText={(text) => {
        setTyped(text);
        attempt(jobManager.rename(output.jobId, output.id, text));
      }}
      // Shows the safe name that the typing became.
      onBlur={() => setTyped(null)}
    />
  );
};
