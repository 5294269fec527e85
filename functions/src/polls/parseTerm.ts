const MAX_TERM_GRAPHEME_COUNT = 40;

const graphemeSegmenter = new Intl.Segmenter();

export interface Term {
  /** Equal for answers that differ only in case, spacing, Unicode form or end punctuation. */
  key: string;
  text: string;
}

/** The word cloud entry of an open answer. */
export function parseTerm(answer: string): Term {
  const spacedText = answer.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  const fullText = spacedText.replace(/^[¿¡ ]+|[.,!?;。 ]+$/g, '') || spacedText;
  const graphemes = Array.from(graphemeSegmenter.segment(fullText), ({ segment }) => segment);
  const isTooLong = graphemes.length > MAX_TERM_GRAPHEME_COUNT;
  return {
    // Upper case also merges ß with ss and the two forms of sigma.
    key: fullText.toUpperCase().replace(/[\p{Default_Ignorable_Code_Point} ]/gu, ''),
    text: isTooLong ? `${graphemes.slice(0, MAX_TERM_GRAPHEME_COUNT).join('')}…` : fullText,
  };
}
