const LINE_BREAKS = /\r\n?|[\v\f\u2028\u2029]/g;
// Control characters except tab and line feed, unpaired surrogates, private-use bullets of symbol
// fonts, and the markers for inline objects and hyphenation.
const UNPRINTABLE_CHARACTERS = /[^\P{Cc}\t\n]|[\p{Cs}\p{Co}\uFFFC\uFFFE]/gu;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns printable text with \n line breaks and at most maxLength UTF-16 code units. */
export function normalizeText(text: string, maxLength: number): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .trim()
    .slice(0, maxLength)
    .replace(TRAILING_HIGH_SURROGATE, '');
}
