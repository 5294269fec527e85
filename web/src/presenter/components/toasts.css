.toast-region {
  position: fixed;
  z-index: 3;
  bottom: var(--space-lg);
  left: var(--space-lg);
  max-width: min(var(--size-max-content-width), 100% - 2 * var(--space-lg));
}

.toast {
  display: flex;
  align-items: center;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border: var(--hairline);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  color: var(--color-text);
  animation: rise var(--duration-transition) ease-out;
}

.toast p {
  padding: var(--space-sm) var(--space-sm) var(--space-sm) 0;
}
