import type { Finding } from './describeMetadata';
import { capitalised, listed } from './wording';

// Commas inside a quotation part nothing.
const parts = (line = ''): string[] =>
  line.match(/(?:“[^”]*”|[^,])+/g)?.map((part) => part.trim()) ?? [];

/** What a source tells that its output does not. */
export const leftBehind = (found: Finding[], carried: Finding[]): Finding[] =>
  found.flatMap(({ kind, value }) => {
    const line = carried.find((finding) => finding.kind === kind)?.value;
    if (line === undefined) return { kind, value };
    if (kind === 'date') return [];
    const kept = parts(line.toLowerCase());
    const rest = listed(
      ...parts(value).filter((part) => !kept.includes(part.toLowerCase())),
    );
    return rest ? { kind, value: capitalised(rest) } : [];
  });
