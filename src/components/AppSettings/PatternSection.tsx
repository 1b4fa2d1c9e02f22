import { useState } from 'react';
import type { ReactNode } from 'react';
import { changePrefs } from '@/atoms/prefs';
import { nameOutputs, patternProblem } from '@/engine/names';
import { Field } from '../Field';
import { Label } from '../Label';
import { Section } from '../Section';

const sample = { name: 'beach.jpg', extension: 'jpg' };

export const PatternSection = ({ saved }: { saved: string }): ReactNode => {
  const [typed, setTyped] = useState(saved);
  const [before, setBefore] = useState(saved);
  const [example] = nameOutputs([sample], { pattern: saved, privacy: 'off' });

  // On the way to a bad pattern lie good ones that nobody meant.
  const type = (text: string): void => {
    setTyped(text);
    changePrefs({ namePattern: patternProblem(text) ? before : text });
  };

  return (
    <Section title="File names">
      <Field
        label="Filename pattern"
        value={typed}
        error={patternProblem(typed)}
        onChangeText={type}
        onBlur={() => setBefore(saved)}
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
