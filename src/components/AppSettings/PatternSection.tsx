import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { changePrefs } from '@/atoms/prefs';
import { nameOutputs, patternProblem } from '@/engine/names';
import { Field } from '../Field';
import { Label } from '../Label';
import { Section } from '../Section';

const sample = { name: 'beach.jpg', extension: 'jpg' };

export const PatternSection = ({ saved }: { saved: string }): ReactNode => {
  const [typed, setTyped] = useState(saved);
  const problem = patternProblem(typed);
  const pattern = problem ? saved : typed;
  const [example] = nameOutputs([sample], { pattern, privacy: 'off' });

  // On the way to a bad pattern lie good ones that nobody meant, so only the last counts.
  const endEdit = (): void => {
    if (pattern !== saved) changePrefs({ namePattern: pattern });
  };
  const leave = useEffectEvent(endEdit);
  useEffect(() => () => leave(), []);

  return (
    <Section title="File names">
      <Field
        label="Filename pattern"
        value={typed}
        error={problem}
        onChangeText={setTyped}
        onBlur={endEdit}
        onSubmitEditing={endEdit}
      />
      <Label small>
        {sample.name} becomes {example?.name}
      </Label>
      <Label small tone="muted">
        {'{name} is the photo’s own name, and {n} its place in the selection.'}
      </Label>
    </Section>
  );
};
