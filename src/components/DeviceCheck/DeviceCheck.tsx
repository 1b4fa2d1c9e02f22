import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { contracts } from './contracts';
import { Button } from '../Button';
import { FormScroll } from '../FormScroll';
import { Label } from '../Label';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { CheckRow } from './CheckRow';
import { useOutcomes } from './useOutcomes';

const allChecks = contracts.flatMap(({ checks }) => checks);
const unattended = allChecks.filter(({ instruction }) => !instruction);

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
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title: 'Check this device' }} />
      <FormScroll>
        <Label tone="muted">
          Tests what the app assumes of this device. The checks at the end need
          you: press Try on each.
        </Label>
        {contracts.map(({ port, checks }) => (
          <Section key={port} title={port}>
            {checks.map((check) => (
              <CheckRow
                key={check.title}
                check={check}
                state={stateOf(check)}
                disabled={busy}
                onTry={() => void run([check])}
              />
            ))}
          </Section>
        ))}
      </FormScroll>
    </Screen>
  );
};
