import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { attempt } from '@/helpers/toasts';
import { contracts } from './contracts';
import { Button } from '../Button';
import { FormScroll } from '../FormScroll';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { CheckRow } from './CheckRow';
import { shareReport, slowBuildWarning } from './report';
import { sections } from './sections';
import { useOutcomes } from './useOutcomes';

const allChecks = sections.flatMap(({ checks }) => checks);
const unattended = contracts
  .flatMap(({ checks }) => checks)
  .filter(({ instruction }) => !instruction);

export const DeviceCheck = (): ReactNode => {
  const { stateOf, busy, run } = useOutcomes();
  const count = (...statuses: string[]) =>
    allChecks.filter((check) => statuses.includes(stateOf(check).status))
      .length;

  const footer = (
    <>
      <Label strong role="status" tone={count('failed') ? 'danger' : 'text'}>
        {`${count('passed')} passed, ${count('failed')} failed, ${count('waiting', 'running')} to go`}
      </Label>
      <Button
        kind="primary"
        label="Run the checks"
        disabled={busy}
        onPress={() => void run(unattended)}
      />
      <Button
        label="Share the report"
        icon="share-outline"
        disabled={busy}
        onPress={() => attempt(shareReport(stateOf))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title: 'Check this device' }} />
      <FormScroll>
        <Label tone="muted">
          Tests what the app assumes of this device, and times it. The checks at
          the end need you: press Try on each, or look and say if it works.
        </Label>
        {__DEV__ && <Notice tone="warning" message={slowBuildWarning} />}
        {sections.map(({ port, checks }) => (
          <Section key={port} title={port}>
            {checks.map((check) => (
              <CheckRow
                key={check.title}
                check={check}
                state={stateOf(check)}
              />
            ))}
          </Section>
        ))}
      </FormScroll>
    </Screen>
  );
};
