.name-notice {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-sm);
}

.text-button {
  position: relative;
  color: var(--color-accent);
  font: var(--font-caption-bold);
}

/* Extends the touch target to 44px without making the line taller. */
.text-button::after {
  position: absolute;
  inset: -13px calc(-1 * var(--space-xs));
  content: '';
}

.text-button:is(:hover, :active) {
  text-decoration: underline;
}
