export interface RecognisedWord {
  text: string;
  /** 0 to 100. */
  confidence: number;
}

export const legibleText = (lines: RecognisedWord[][]): string =>
  lines.map((words) => words.map(({ text }) => text).join(' ')).join('\n');
