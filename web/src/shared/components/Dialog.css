.dialog {
  width: min(100%, var(--size-max-form-width));
  max-width: none;
  padding: 0;
  border: var(--hairline);
  border-radius: var(--radius-lg);
  background: var(--color-raised-surface);
  color: var(--color-text);
  font: var(--font-body);
  text-align: start;
  animation: rise var(--duration-transition) ease-out;
}

.dialog::backdrop {
  background: var(--color-backdrop);
}

.dialog__content {
  padding: var(--space-md) var(--space-xl) max(var(--space-xl), env(safe-area-inset-bottom));
}

.dialog__heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 calc(-1 * var(--space-md)) calc(-1 * var(--space-sm)) 0;
}

@media (max-width: 480px) {
  .dialog {
    width: 100%;
    margin-bottom: 0;
    border-width: 1px 0 0;
    border-radius: var(--radius-lg) var(--radius-lg) 0 0;
  }
}
