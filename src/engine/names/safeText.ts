// Joiners and tag characters stay, since emoji and Persian are spelled with them.
const unseen =
  /[\p{Cc}\p{Cs}\p{Bidi_Control}\p{Noncharacter_Code_Point}\u00ad\u200b\u2060-\u206f\ufeff\ufff9-\ufffb]/gu;
const lineBreaks = /[\t-\r\u0085\u2028\u2029]+/g;
export const reservedCharacters = /[<>:"/\\|?*^]/g;

/** The text as it is seen, in the composed form that most disks store. */
export const visibleText = (text: string): string =>
  text.replace(lineBreaks, ' ').replace(unseen, '').normalize('NFC');

export const trimEdges = (text: string): string =>
  text.replace(/^[\s.]+|[\s.]+$/g, '');

/** Text that any disk takes in a name. It may be empty or too long. */
export const safeText = (text: string): string =>
  trimEdges(
    visibleText(text)
      .replace(reservedCharacters, '_')
      // Android's URI parser refuses square brackets.
      .replace(/\[/g, '(')
      .replace(/]/g, ')')
      .replace(/\.{2,}/g, '.'),
  );
