import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { processDraft, startingFields } from '@/atoms/processing';
import { reasonOf } from '@/engine/failure';
import { isReadable } from '@/engine/model/lookups';
import type { Draft } from '@/engine/model/draft';
import { settingsFormSchema } from '@/engine/model/settingsForm';
import { openJob } from '@/helpers/openJob';
import { Button } from '../Button';
import { FormScroll } from '../FormScroll';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CleanSection } from './CleanSection';
import { ExtrasSection } from './ExtrasSection';
import { FormatSection } from './FormatSection';
import { ModeSection } from './ModeSection';
import { OutputSection } from './OutputSection';
import { PageSection } from './PageSection';
import { ResizeSection } from './ResizeSection';
import { SourceWarnings } from './SourceWarnings';
import { useKeptFields } from './useKeptFields';

export const SettingsForm = ({ draft }: { draft: Draft }): ReactNode => {
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    defaultValues: startingFields(draft),
    mode: 'onTouched',
  });
  const [refusal, setRefusal] = useState<string | null>(null);
  useKeptFields(draft, form.getValues);

  const process = form.handleSubmit((settings) =>
    processDraft(draft, settings).then(
      (started) => started && openJob(draft.id),
      (error: unknown) => setRefusal(reasonOf(error)),
    ),
  );

  const { action } = draft;
  const items = draft.items.filter(isReadable);
  const footer = (
    <>
      {refusal && (
        <View testID="refusal">
          <Notice tone="danger" message={refusal} />
        </View>
      )}
      <Button kind="primary" label="Process" onPress={() => void process()} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        <FormScroll>
          {action === 'pdf' && <PageSection />}
          {action === 'clean' ? <CleanSection /> : <ModeSection />}
          <SourceWarnings items={items} cleaning={action === 'clean'} />
          {action !== 'pdf' && <OutputSection />}
          {action === 'compress' && <FormatSection />}
          {action !== 'clean' && <ResizeSection />}
          {action !== 'clean' && <ExtrasSection />}
        </FormScroll>
      </Screen>
    </FormProvider>
  );
};
