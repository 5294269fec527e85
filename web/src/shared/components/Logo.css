.wordmark {
  display: inline-flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-min-touch-target);
  border-radius: var(--radius-sm);
  color: var(--color-text);
  font: var(--font-title);
  letter-spacing: -0.015em;
  text-decoration: none;
}
