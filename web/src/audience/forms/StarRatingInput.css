.star-rating {
  display: flex;
  gap: var(--space-sm);
}

.star-rating label {
  position: relative;
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 2px;
  padding: var(--space-md) 0 var(--space-sm);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  color: var(--color-muted-text);
  font: var(--font-label);
  transition:
    background-color var(--duration-transition),
    transform var(--duration-transition);
}

.star-rating label[data-filled='true'] {
  background: var(--color-warning-tint);
  color: var(--color-warning);
}

.star-rating label[data-filled='true'] .icon {
  fill: var(--color-brand-amber);
  stroke: currentColor;
  stroke-linejoin: round;
}

.star-rating label:active {
  transform: scale(0.94);
}

.star-rating label:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

/* Firefox before 121 has no :has(). */
@supports not selector(:has(*)) {
  .star-rating label:focus-within {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
}
