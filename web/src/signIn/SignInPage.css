.sign-in-code {
  width: 100%;
  margin-top: var(--space-md);
  padding: var(--space-xl);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  text-align: center;
}

.sign-in-code__value {
  font: var(--font-display);
  letter-spacing: 0.1em;
  user-select: all;
}
