import { useState } from 'react';
import type { ReactNode } from 'react';
import { jobManager } from '@/atoms/jobs';
import type { OutputFile } from '@/engine/model/outputFile';
import { safeFileName } from '@/engine/names';
import { attempt } from '@/helpers/toasts';
import { Field } from '../Field';
import type { FieldProps } from '../Field';

export const NameField = ({
  output,
  ...props
}: Pick<
  FieldProps,
  'inSheet' | 'autoFocus' | 'selectTextOnFocus' | 'onSubmitEditing'
> & {
  output: OutputFile;
}): ReactNode => {
  // Every key is stored, so an emptied field has to put the old name back.
  const [typing, setTyping] = useState<{ text: string; oldName: string }>();
  const oldName = typing?.oldName ?? output.name;
  const extension = oldName.slice(oldName.lastIndexOf('.') + 1);
  return (
    <Field
      {...props}
      label="File name"
      value={typing?.text ?? output.name}
      placeholder={oldName}
      onChangeText={(text) => {
        setTyping({ text, oldName });
        const name = safeFileName(text, extension) ?? oldName;
        attempt(jobManager.rename(output.jobId, output.id, name));
      }}
      // Shows the safe name that the typing became.
      onBlur={() => setTyping(undefined)}
    />
  );
};
