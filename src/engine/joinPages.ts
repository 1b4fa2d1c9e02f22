/** One text, in which a line marks where each page begins if there are several. */
export const joinPages = (texts: (string | null | undefined)[]): string =>
  texts
    .flatMap((text, index) => {
      if (!text) return [];
      return texts.length > 1 ? `--- Page ${index + 1} ---\n${text}` : text;
    })
    .join('\n\n');
