.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border-radius: var(--radius-pill);
  transition:
    background-color var(--duration-transition),
    color var(--duration-transition),
    transform var(--duration-transition);
}

.button {
  flex-shrink: 0;
  gap: var(--space-sm);
  min-height: var(--size-control-height);
  padding: var(--space-sm) var(--space-xxl);
  font: var(--font-body-bold);
  text-align: center;
  text-decoration: none;
}

.button--small {
  min-height: var(--size-min-touch-target);
  padding-inline: var(--space-lg);
}

.button--tinted {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.button--primary,
.icon-button--filled {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.button--secondary {
  border: var(--hairline);
  background: var(--color-page);
  color: var(--color-text);
}

.button--plain {
  min-height: var(--size-min-touch-target);
  padding-inline: var(--space-md);
  color: var(--color-accent);
}

.button--danger {
  background: var(--color-danger);
  color: var(--color-on-danger);
}

.icon-button {
  flex: none;
  width: var(--size-min-touch-target);
  height: var(--size-min-touch-target);
}

.icon-button--filled {
  width: var(--size-control-height);
  height: var(--size-control-height);
}

.icon-button--plain[aria-pressed='true'] {
  color: var(--color-accent);
}

.button:active:not(:disabled) {
  transform: scale(0.98);
}

.icon-button:active:not(:disabled) {
  transform: scale(0.88);
}

.button:disabled,
.icon-button:disabled {
  opacity: 0.4;
}

@media (hover: hover) {
  :is(.button--primary, .button--tinted, .button--danger, .icon-button--filled):hover:not(
      :disabled
    ) {
    filter: brightness(0.93);
  }

  :is(.button--secondary, .button--plain, .icon-button--plain):hover:not(:disabled) {
    background: var(--color-surface);
  }
}

.spinner {
  display: inline-block;
  flex: none;
  width: 1.1em;
  height: 1.1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
