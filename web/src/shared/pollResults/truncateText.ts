/** Firefox before 125 has no `Intl.Segmenter`; there a character is a code point. */
function splitCharacters(text: string): string[] {
  if (typeof Intl.Segmenter !== 'function') return Array.from(text);
  return Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
}

/** `maxLength` counts graphemes and includes the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = splitCharacters(text);
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}
