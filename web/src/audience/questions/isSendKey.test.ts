import { expect, it } from 'vitest';
import { isSendKey } from './isSendKey';

const ENTER = { key: 'Enter', keyCode: 13, shiftKey: false, isComposing: false };

it('accepts Enter', () => {
  expect(isSendKey(ENTER)).toBe(true);
});

it('ignores Shift+Enter', () => {
  expect(isSendKey({ ...ENTER, shiftKey: true })).toBe(false);
});

it('ignores Enter during a composition', () => {
  expect(isSendKey({ ...ENTER, isComposing: true })).toBe(false);
});

it('ignores the Enter that ends a composition in Safari', () => {
  expect(isSendKey({ ...ENTER, keyCode: 229 })).toBe(false);
});
