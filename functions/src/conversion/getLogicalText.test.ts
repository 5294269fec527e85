import { describe, expect, it } from 'vitest';
import { getLogicalText } from './getLogicalText';

describe('getLogicalText', () => {
  it('keeps the page text of a left-to-right slide', () => {
    expect(getLogicalText('Title\nChart label', 'Title')).toBe('Title\nChart label');
  });

  it('leaves out source paragraphs that are not on the page', () => {
    expect(getLogicalText(', שלום עולם', 'שלום, עולם\nהערה פרטית')).toBe('שלום, עולם');
  });
});
