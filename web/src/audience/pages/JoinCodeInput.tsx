import { JOIN_CODE_LENGTH, parseJoinCode } from '@cuelight/domain/joinCodes';
import { useId } from 'preact/hooks';
import { FieldError } from '../../shared/components/Fields';
import { t } from '../translations';

/** Reduces typed or pasted text, also a whole link, to the characters that the boxes show. */
export function normalizeCodeInput(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return parseJoinCode(text) ?? characters.slice(0, JOIN_CODE_LENGTH);
}

interface JoinCodeInputProps {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** One real input under the six boxes, so that pasting and screen readers work as usual. */
export function JoinCodeInput({ value, error, onChange }: JoinCodeInputProps) {
  const errorId = useId();
  const activeIndex = Math.min(value.length, JOIN_CODE_LENGTH - 1);
  return (
    <div class="field">
      <div class="code-input">
        <input
          class="covering-input"
          value={value}
          aria-label={t('join.codeLabel')}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          autofocus
          autocomplete="off"
          autocapitalize="characters"
          spellcheck={false}
          enterkeyhint="go"
          onInput={({ currentTarget }) => {
            onChange(currentTarget.value);
            // A rejected character changes no state, so no render would remove it.
            currentTarget.value = normalizeCodeInput(currentTarget.value);
          }}
          onPaste={(event) => {
            // The caret is invisible, so a paste replaces the code wherever the caret is.
            event.preventDefault();
            onChange(event.clipboardData?.getData('text') ?? '');
          }}
          onClick={({ currentTarget }) =>
            currentTarget.setSelectionRange(value.length, value.length)
          }
        />
        {Array.from({ length: JOIN_CODE_LENGTH }, (_, index) => (
          <span key={index} aria-hidden="true" data-active={index === activeIndex}>
            {value[index]}
          </span>
        ))}
      </div>
      <FieldError id={errorId} message={error} />
    </div>
  );
}
