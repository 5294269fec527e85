.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field__heading {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
}

.field__control {
  width: 100%;
  min-height: var(--size-control-height);
  padding: 13px 14px;
  border: var(--hairline);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  font: var(--font-input);
  resize: none;
}

.field__control::placeholder {
  color: var(--color-muted-text);
  opacity: 1;
}

.field__control:focus {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
  background: var(--color-page);
}

.field__control[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field__error {
  color: var(--color-danger);
  font: var(--font-caption);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-min-touch-target);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--color-accent);
}
