const leadIn = /(?:\s(?:from|on|at|am|vom|du|del?|van|от))?[\s_,.@+-]*$/i;
const leadOut = /^[\s_,.+-]*/;

/** Closes the gap that a stamp left, with one of the marks that framed it. */
const rejoin = (before: string, after: string): string => {
  if (/[([]$/.test(before) && /^[)\]]/.test(after))
    return rejoin(before.slice(0, -1), after.slice(1));
  const head = before.replace(leadIn, '');
  const tail = after.replace(leadOut, '');
  if (!head || !tail) return head + tail;
  const [mark = '_'] = /[ _-]/.exec(before.slice(-1) + after.charAt(0)) ?? [];
  return head + mark + tail;
};

/** Takes out of a name what was found at the same characters of another spelling. */
export const cutOut = (
  stem: string,
  { input, index, 0: found }: RegExpExecArray,
): string => {
  const characters = Array.from(stem);
  const start = Array.from(input.slice(0, index)).length;
  const end = start + Array.from(found).length;
  return rejoin(
    characters.slice(0, start).join(''),
    characters.slice(end).join(''),
  );
};
