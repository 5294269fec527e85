import type { ComponentChildren } from 'preact';
import { useId } from 'preact/hooks';
import './Fields.css';

export function FieldError({ id, message }: { id?: string; message: string | undefined }) {
  if (!message) return null;
  return (
    <p id={id} class="field__error" role="alert">
      {message}
    </p>
  );
}

interface TextControlProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  placeholder?: string;
  maxLength?: number;
}

function useControlAttributes({ value, error, placeholder, maxLength }: TextControlProps) {
  const id = useId();
  return {
    id,
    class: 'field__control',
    value,
    placeholder,
    maxLength,
    'aria-invalid': Boolean(error),
    'aria-describedby': error ? `${id}-error` : undefined,
  };
}

// Preact types each kind of input separately, so `type` is spread in and not passed as a union.
const INPUT_TYPES = {
  text: { type: 'text' },
  email: { type: 'email' },
  tel: { type: 'tel' },
  password: { type: 'password' },
} as const;

interface TextFieldProps extends TextControlProps {
  type?: keyof typeof INPUT_TYPES;
  autoComplete?: string;
}

export function TextField(props: TextFieldProps) {
  const attributes = useControlAttributes(props);
  return (
    <div class="field">
      <label class="caption" for={attributes.id}>
        {props.label}
      </label>
      <input
        {...attributes}
        {...INPUT_TYPES[props.type ?? 'text']}
        autocomplete={props.autoComplete}
        dir="auto"
        onInput={(event) => props.onChange(event.currentTarget.value)}
      />
      <FieldError id={attributes['aria-describedby']} message={props.error} />
    </div>
  );
}

export function TextArea(props: TextControlProps & { maxLength: number }) {
  const attributes = useControlAttributes(props);
  return (
    <div class="field">
      <div class="field__heading caption">
        <label for={attributes.id}>{props.label}</label>
        <span class="tabular" aria-hidden="true">
          {props.value.length}/{props.maxLength}
        </span>
      </div>
      <textarea
        {...attributes}
        rows={3}
        dir="auto"
        onInput={(event) => props.onChange(event.currentTarget.value)}
      />
      <FieldError id={attributes['aria-describedby']} message={props.error} />
    </div>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
  children: ComponentChildren;
}

export function Checkbox({ isChecked, onChange, error, children }: CheckboxProps) {
  const errorId = useId();
  return (
    <div class="field">
      <label class="checkbox">
        <input
          type="checkbox"
          checked={isChecked}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          onChange={(event) => onChange(event.currentTarget.checked)}
        />
        <span>{children}</span>
      </label>
      <FieldError id={errorId} message={error} />
    </div>
  );
}

interface FormProps {
  onSubmit: () => void;
  class?: string;
  children: ComponentChildren;
}

/** Browser validation is off: errors come from the zod schemas and show beside their fields. */
export function Form({ onSubmit, class: className = 'stack', children }: FormProps) {
  return (
    <form
      class={className}
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
        // After the next render, which marks the invalid fields. One may be out of view.
        const form = event.currentTarget;
        requestAnimationFrame(() =>
          form.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus(),
        );
      }}
    >
      {children}
    </form>
  );
}
