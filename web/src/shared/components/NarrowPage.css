.narrow-page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xxxl);
  max-width: calc(var(--size-max-form-width) + 2 * var(--space-xxl));
  min-height: 100dvh;
  margin: 0 auto;
  padding: clamp(var(--space-xxl), 9dvh, 120px) clamp(var(--space-lg), 6vw, var(--space-xxl))
    max(var(--space-sm), env(safe-area-inset-bottom));
}

.narrow-page__content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xxl);
}

.narrow-page__content > .status-message {
  margin-top: var(--space-lg);
  padding-inline: 0;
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
