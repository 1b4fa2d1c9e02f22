import { placeOf, seenAt } from './disk';
import { phone } from './phone';

export const showShareSheet = async (uris: string[]) => {
  if (!uris.every((uri) => uri.startsWith('file://'))) {
    throw new Error('Only local file URLs are supported');
  }
  phone.shared.push(uris.map((uri) => seenAt(placeOf(uri))));
  await phone.sheetCloses;
};
