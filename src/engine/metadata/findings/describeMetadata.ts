import { isFailure } from '../../failure';
import type { Blocks } from '../blocks/blocks';
import { allBlocks } from '../blocks/read';
import { assertNothingPrivate } from '../check/assertNothingPrivate';
import type { Evidence } from './evidence';
import { evidenceIn } from './evidence';
import { author, camera, caption, date, location } from './lines';
import { other, preview, video } from './unseenLines';
import { capitalised } from './wording';

const lines = {
  location,
  camera,
  date,
  author,
  caption,
  preview,
  video,
  other,
};

export interface Finding {
  kind: keyof typeof lines;
  value: string;
}

/** At most one line a kind. */
export const findingsIn = async (blocks: Blocks): Promise<Finding[]> => {
  const found: Evidence = await evidenceIn(blocks);
  return (Object.keys(lines) as Finding['kind'][]).flatMap((kind) => {
    const line = lines[kind](found);
    // A name keeps its own spelling, as iPhone does.
    const isName =
      kind === 'camera' || kind === 'author' || kind === 'location';
    return line ? { kind, value: isName ? line : capitalised(line) } : [];
  });
};

const isClean = (bytes: Uint8Array): boolean => {
  try {
    assertNothingPrivate(bytes);
    return true;
  } catch (error) {
    if (isFailure(error, 'leak')) return false;
    throw error;
  }
};

/** What a readable file holds beside its picture. */
export const describeMetadata = async (
  bytes: Uint8Array,
): Promise<Finding[]> => {
  const findings = await findingsIn(allBlocks(bytes));
  if (findings.length > 0 || isClean(bytes)) return findings;
  return [{ kind: 'other', value: 'Metadata that the app does not read out' }];
};
