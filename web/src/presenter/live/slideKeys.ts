export type SlideCommand = 'next' | 'previous' | 'toggleBlank';

/** What has the keyboard focus. `control` is a button, link, checkbox, tab or scrollable region. */
export type FocusKind = 'page' | 'control' | 'radioButton' | 'dialog';

/** The keys of presentation software, which are also those that clickers send. */
const COMMANDS_BY_KEY: Record<string, SlideCommand> = {
  PageDown: 'next',
  ArrowRight: 'next',
  ArrowDown: 'next',
  ' ': 'next',
  PageUp: 'previous',
  ArrowLeft: 'previous',
  ArrowUp: 'previous',
  b: 'toggleBlank',
  B: 'toggleBlank',
  '.': 'toggleBlank',
};

const KEYS_USED_BY_CONTROLS = [' ', 'ArrowUp', 'ArrowDown'];
const KEYS_USED_BY_RADIO_BUTTONS = [...KEYS_USED_BY_CONTROLS, 'ArrowLeft', 'ArrowRight'];
/** Most clickers send these, so they move the slides wherever the focus is. */
const PAGE_KEYS = ['PageDown', 'PageUp'];

/** null for any other key, and for one that the focused element needs. */
export function getSlideCommand(
  { key, shiftKey }: Pick<KeyboardEvent, 'key' | 'shiftKey'>,
  focusKind: FocusKind,
): SlideCommand | null {
  if (focusKind === 'dialog' && !PAGE_KEYS.includes(key)) return null;
  if (focusKind === 'control' && KEYS_USED_BY_CONTROLS.includes(key)) return null;
  if (focusKind === 'radioButton' && KEYS_USED_BY_RADIO_BUTTONS.includes(key)) return null;
  if (key === ' ' && shiftKey) return 'previous';
  return COMMANDS_BY_KEY[key] ?? null;
}

export function getFocusKind(): FocusKind {
  if (document.querySelector('dialog[open]')) return 'dialog';
  const element = document.activeElement;
  if (element?.matches('input[type=radio]')) return 'radioButton';
  return element instanceof HTMLElement && element.tabIndex >= 0 ? 'control' : 'page';
}
