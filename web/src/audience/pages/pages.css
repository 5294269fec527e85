.page-form {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
}

.centered-text {
  text-align: center;
}

.code-input {
  position: relative;
  display: flex;
  gap: var(--space-sm);
}

.code-input input {
  /* Below 16px, iOS zooms in on focus. */
  font: var(--font-input);
  cursor: text;
}

.code-input span {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 62px;
  border: var(--hairline);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  font: var(--font-display);
}

.code-input [aria-invalid='true'] ~ span {
  border-color: var(--color-danger);
}

.code-input input:focus ~ [data-active='true'] {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
  background: var(--color-page);
}

.activity-note {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  color: var(--color-muted-text);
  font: var(--font-caption);
}

.card {
  padding: var(--space-xl) var(--space-lg);
  border: var(--hairline);
  border-radius: var(--radius-lg);
}

/* NarrowPage is itself a card at this width. */
@media (min-width: 640px) {
  .card {
    padding: var(--space-xxl) 0 0;
    border-width: 1px 0 0;
    border-radius: 0;
  }
}

.card .status-message {
  padding-block: var(--space-xs) 0;
}

.slide-link {
  border-top: var(--hairline);
}

.slide-link .pill {
  align-self: flex-start;
}

@media (min-width: 640px) and (orientation: landscape) {
  .slide-link {
    justify-content: center;
    padding-inline: var(--space-xxxl);
    border-top: 0;
  }
}

.recording-card {
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-lg);
  color: inherit;
  text-decoration: none;
}

.recording-card__poster {
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 9;
  background: var(--color-surface) center / contain no-repeat;
}

.recording-card__poster .icon {
  box-sizing: content-box;
  padding: var(--space-md);
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-on-accent);
  transition: transform var(--duration-transition);
}

.recording-card:is(:hover, :active) .icon {
  transform: scale(1.08);
}

.recording-card__label {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-top: var(--hairline);
  font: var(--font-body-bold);
}
