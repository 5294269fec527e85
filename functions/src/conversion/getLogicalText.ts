const RIGHT_TO_LEFT_LETTER =
  /[\p{Script=Hebrew}\p{Script=Arabic}\p{Script=Syriac}\p{Script=Thaana}]/u;
const WORD = /[\p{L}\p{N}]+/gu;

function isShownOnPage(paragraph: string, pageText: string): boolean {
  const words = paragraph.match(WORD) ?? [];
  return words.filter((word) => pageText.includes(word)).length * 2 > words.length;
}

/**
 * A PDF stores right-to-left text in drawing order, which misplaces punctuation and embedded Latin
 * words. Such pages take their text from the source file, without what lies beside the slide.
 */
export function getLogicalText(pageText: string, sourceText: string): string {
  if (!RIGHT_TO_LEFT_LETTER.test(sourceText)) {
    return pageText;
  }
  const paragraphs = sourceText.split('\n').filter((line) => isShownOnPage(line, pageText));
  return paragraphs.join('\n') || pageText;
}
