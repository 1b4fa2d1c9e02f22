import { useEffect, useState } from 'react';

type Outcome<Value> = { value?: Value; failed?: boolean };

/** Loads again whenever `input` changes; `load` must be a module-level function. */
export const useLoaded = <Input, Value>(
  load: (input: Input) => Promise<Value>,
  input: Input,
): Outcome<Value> => {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  useEffect(() => {
    let current = true;
    load(input).then(
      (value) => current && setOutcome({ value }),
      () => current && setOutcome({ failed: true }),
    );
    return () => {
      current = false;
    };
  }, [load, input]);
  return outcome;
};
