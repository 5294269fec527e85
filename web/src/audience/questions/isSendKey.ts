/** The `keyCode` of a key press that an input method has handled. */
const INPUT_METHOD_KEY_CODE = 229;

type KeyPress = Pick<KeyboardEvent, 'key' | 'keyCode' | 'shiftKey' | 'isComposing'>;

/** True for a plain Enter. While composing, Enter confirms the input method's candidate. */
export function isSendKey({ key, keyCode, shiftKey, isComposing }: KeyPress): boolean {
  // Safari ends the composition before it fires keydown, so `isComposing` is already false.
  const isInputMethodKey = isComposing || keyCode === INPUT_METHOD_KEY_CODE;
  return key === 'Enter' && !shiftKey && !isInputMethodKey;
}
