import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { processDraft } from '@/atoms/processing';
import { reasonOf } from '@/engine/failure';
import type { OpenDraft } from '@/engine/jobs/draft/storedDraft';
import type { ChosenSettings } from '@/engine/model/settings';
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

export const SettingsForm = ({ draft }: { draft: OpenDraft }): ReactNode => {
  const state = useSettingsForm(draft);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [starting, setStarting] = useState(false);

  const process = (settings: ChosenSettings): Promise<unknown> => {
    setStarting(draft.arriving > 0);
    return processDraft(settings).then(
      (id) => id && openJob(id),
      (error: unknown) => setRefusal(reasonOf(error)),
    );
  };
  const waiting = starting && draft.arriving > 0;

  const footer = (
    <>
      {refusal && (
        <View testID="refusal">
          <Notice tone="danger" message={refusal} />
        </View>
      )}
      <Button
        kind="primary"
        testID="process"
        label={waiting ? 'Reading photos…' : 'Process'}
        disabled={waiting}
        onPress={() => state.submit(process)}
      />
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
