.poll-heading {
  position: relative;
  padding: var(--space-xl) var(--space-lg) 0;
}

.poll-heading > h2 {
  margin-bottom: var(--space-xs);
  scroll-margin-top: 60px;
}

.poll-body {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.poll-body > .panel-content {
  padding-top: var(--space-lg);
}

.panel-footer.poll-actions {
  flex-flow: row wrap;
  gap: var(--space-sm);
}

/* Until there is an answer to send, the button must not cover the options. */
.panel-footer.poll-actions:has(:disabled) {
  position: static;
}

.poll-actions .button--primary {
  flex: 1 1 auto;
}

.answer-status {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--color-muted-text);
  font: var(--font-caption);
}

.answer-status:is([data-status='accepted'], [data-status='alreadyAnswered']) {
  color: var(--color-success);
}

.answer-status[data-status='late'] {
  color: var(--color-warning);
}

.choices {
  display: grid;
  gap: 10px;
}

.choice {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--size-control-height);
  padding: var(--space-md) 14px;
  border: var(--hairline);
  border-radius: var(--radius-md);
  font: var(--font-input);
  transition: background-color var(--duration-transition);
}

.choice span {
  flex: 1;
}

.choice .icon {
  color: var(--color-muted-text);
}

.choice:is(:hover, :active) {
  background: var(--color-surface);
}

.choice[data-checked='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  box-shadow: inset 0 0 0 1px var(--color-accent);
  font-weight: 700;
}

.choice[data-checked='true'] .icon {
  color: var(--color-accent);
}

.choice:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

/* Firefox before 121 has no :has(). */
@supports not selector(:has(*)) {
  .choice:focus-within {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
}

.own-answer {
  display: grid;
  gap: 2px;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  font: var(--font-body-bold);
  white-space: pre-line;
}

.verdict {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-lg);
  animation: rise var(--duration-result-bar) ease-out;
}

.late-notice {
  display: flex;
  align-items: center;
}

.late-notice .banner {
  flex: 1;
  padding-right: 0;
}

.join-code-tile {
  display: grid;
  gap: 2px;
  padding: var(--space-md) var(--space-xxxl);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.join-code-tile strong {
  font: var(--font-display);
  letter-spacing: 0.04em;
}

.survey-progress {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin-bottom: calc(-1 * var(--space-md));
  padding: var(--space-sm) var(--space-lg) 0 var(--space-xs);
}

/* On a short phone the slide shrinks until the answer is sent, so that the form fits under it. */
@media (max-width: 639px) and (max-height: 42em) {
  .session:has(#panel-poll:not([hidden]) form.poll-body) .slide-frame {
    /* 472px holds the bars, a two-line question, three options and the button. */
    max-height: max(96px, 100dvh - 472px);
  }
}

@media (max-height: 42em) {
  .poll-heading {
    padding-top: var(--space-md);
  }

  .poll-body > .panel-content {
    padding-block: var(--space-md) var(--space-xs);
  }

  .choices {
    gap: var(--space-sm);
  }

  .choice {
    min-height: var(--size-min-touch-target);
    padding-block: var(--space-sm);
  }

  .panel-footer.poll-actions {
    padding-block: var(--space-sm) max(var(--space-sm), env(safe-area-inset-bottom));
  }
}

/* At this height a sticky button would hide most of the options. */
@media (max-height: 24em) {
  .panel-footer.poll-actions {
    position: static;
  }
}

/* Thumb reach matters only on a phone, so elsewhere the buttons follow the options. */
@media (min-width: 640px) {
  .poll-body > .panel-content {
    flex: none;
    padding-bottom: var(--space-xs);
  }
}
