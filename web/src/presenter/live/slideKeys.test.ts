import { describe, expect, it } from 'vitest';
import { getSlideCommand, type FocusKind } from './slideKeys';

const getCommand = (key: string, focusKind: FocusKind = 'page') =>
  getSlideCommand({ key, shiftKey: false }, focusKind);

describe('getSlideCommand', () => {
  it.each(['PageDown', 'ArrowRight', 'ArrowDown', ' '])('moves forward on "%s"', (key) => {
    expect(getCommand(key)).toBe('next');
  });

  it.each(['PageUp', 'ArrowLeft', 'ArrowUp'])('moves back on "%s"', (key) => {
    expect(getCommand(key)).toBe('previous');
  });

  it.each(['b', 'B', '.'])('toggles the blank screen on "%s"', (key) => {
    expect(getCommand(key)).toBe('toggleBlank');
  });

  it('moves back on Shift+Space', () => {
    expect(getSlideCommand({ key: ' ', shiftKey: true }, 'page')).toBe('previous');
  });

  it('leaves Space to a focused button', () => {
    expect(getCommand(' ', 'control')).toBeNull();
  });

  it('leaves arrow keys to a focused radio button', () => {
    expect(getCommand('ArrowRight', 'radioButton')).toBeNull();
  });

  it.each(['control', 'radioButton', 'dialog'] as const)(
    'takes Page keys from a focused %s',
    (focusKind) => {
      expect(getCommand('PageDown', focusKind)).toBe('next');
    },
  );

  it.each(['ArrowRight', ' ', 'b'])('leaves "%s" to an open dialog', (key) => {
    expect(getCommand(key, 'dialog')).toBeNull();
  });
});
