.questions {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.questions > .segmented-control {
  padding: 2px var(--space-lg);
  border-bottom: var(--hairline);
}

.question {
  display: flex;
  align-items: flex-start;
  gap: var(--space-md);
  padding: 14px var(--space-lg);
  border-bottom: var(--hairline);
}

.question > .icon-button {
  margin: -10px calc(-1 * var(--space-md));
  color: var(--color-muted-text);
}

.question > .icon-button .icon {
  width: 17px;
}

.question__content {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.question__text,
.reported-question {
  white-space: pre-line;
}

.question__details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
  min-height: var(--space-xxl);
}

.question__actions {
  margin: 0 calc(-1 * var(--space-md)) calc(-1 * var(--space-md));
}

.upvote {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-width: var(--size-min-touch-target);
  min-height: 46px;
  padding: 0 var(--space-xs) 2px;
  border-radius: var(--radius-md);
  background: var(--color-surface);
  color: var(--color-muted-text);
  font: var(--font-body-bold);
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
  transition:
    background-color var(--duration-transition),
    transform var(--duration-transition);
}

.upvote[aria-pressed='true'] {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

button.upvote:active:not(:disabled) {
  transform: scale(0.92);
}

.upvote:disabled {
  opacity: 0.5;
}

.reported-question {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-surface);
}

.composer {
  border-top: var(--hairline);
}

.composer__details {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding: 0 var(--space-xs) var(--space-sm);
}

.composer__details > span {
  flex: none;
}

.composer__form {
  display: flex;
  align-items: flex-end;
  gap: var(--space-md);
}

.composer__form .field__control {
  flex: 1;
  min-width: 0;
  max-height: 8em;
  padding-inline: var(--space-lg);
  border-radius: 25px;
  field-sizing: content;
}

/* On a short phone a full-width slide would leave the list less than one row. */
@media (max-width: 639px) and (max-height: 42em) {
  .session:has(#tab-questions[aria-selected='true']) .slide-frame {
    max-height: 20dvh;
  }

  .panel-footer.composer {
    padding-block: var(--space-sm) max(var(--space-sm), env(safe-area-inset-bottom));
  }
}
