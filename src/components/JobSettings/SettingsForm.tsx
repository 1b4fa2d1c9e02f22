import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { processDraft } from '@/atoms/processing';
import { reasonOf } from '@/engine/failure';
import type { Draft } from '@/engine/model/draft';
import { openJob } from '@/helpers/openJob';
import { Button } from '../Button';
import { FormScroll } from '../FormScroll';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CompressSections } from './CompressSections';
import { OutputSection } from './OutputSection';
import { PageSection } from './PageSection';
import { PrivacySection } from './PrivacySection';
import { SourceWarnings } from './SourceWarnings';
import { SettingsFormContext, useSettingsForm } from './useSettingsForm';

export const SettingsForm = ({ draft }: { draft: Draft }): ReactNode => {
  const state = useSettingsForm(draft);
  const [refusal, setRefusal] = useState<string | null>(null);

  const process = state.form.handleSubmit((settings) =>
    processDraft(settings).then(
      (id) => id && openJob(id),
      (error: unknown) => setRefusal(reasonOf(error)),
    ),
  );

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
    <SettingsFormContext value={state}>
      <Screen footer={footer}>
        <FormScroll>
          {draft.action === 'clean' ? (
            <>
              <PrivacySection />
              <SourceWarnings />
              <OutputSection />
              {state.fields.output === 'pdf' && <PageSection />}
            </>
          ) : (
            <CompressSections />
          )}
        </FormScroll>
      </Screen>
    </SettingsFormContext>
  );
};
