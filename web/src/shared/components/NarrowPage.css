.narrow-page {
  --column-width: var(--size-max-form-width);
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: clamp(var(--space-lg), 4dvh, var(--space-xxxl));
  min-height: 100dvh;
  padding: clamp(var(--space-xxl), 20dvh - 90px, 100px)
    clamp(var(--space-lg), 6vw, var(--space-xxl)) max(var(--space-sm), env(safe-area-inset-bottom));
}

.narrow-page > * {
  width: 100%;
  max-width: var(--column-width);
}

.narrow-page__content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xxl);
}

.narrow-page__content > .status-message {
  margin-top: 0;
  padding-inline: 0;
}

.page-heading {
  display: grid;
  gap: var(--space-md);
}

.narrow-page__footer {
  display: flex;
  justify-content: center;
  gap: var(--space-sm);
}

.narrow-page__footer a {
  padding: 13px var(--space-md);
  color: inherit;
}

/* On a wide screen the column is a centred card. */
@media (min-width: 640px) {
  .narrow-page {
    justify-content: center;
    gap: var(--space-xxl);
    padding-top: var(--space-xxxl);
    background: var(--color-surface);
  }

  .narrow-page > header {
    width: auto;
  }

  .narrow-page__content {
    flex: none;
    max-width: calc(var(--column-width) + 2 * var(--space-xxxl));
    padding: var(--space-xxxl);
    border: var(--hairline);
    border-radius: var(--radius-lg);
    background: var(--color-page);
  }
}
