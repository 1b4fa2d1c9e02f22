import { transferHandlers } from 'comlink';
import { Failure, reasonOf } from '@/engine/failure';
import type { FailureCode } from '@/engine/failure';

// Comlink sends only an error's message; the engine also needs a failure's code.
const standard = transferHandlers.get('throw');

transferHandlers.set('throw', {
  canHandle: (value): value is unknown => standard?.canHandle(value) ?? false,
  serialize(thrown) {
    const { value } = thrown as { value: unknown };
    const code = value instanceof Failure ? value.code : null;
    return [{ code, message: reasonOf(value) }, []];
  },
  deserialize(sent) {
    const { code, message } = sent as {
      code: FailureCode | null;
      message: string;
    };
    throw code ? new Failure(code, message) : new Error(message);
  },
});
