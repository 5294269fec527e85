.questions-panel {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.moderated-question {
  display: flex;
  align-items: start;
  gap: var(--space-md);
  padding-block: var(--space-md) var(--space-xs);
  border-bottom: var(--hairline);
}

.moderated-question__upvotes {
  display: grid;
  flex: none;
  justify-items: center;
  min-width: var(--size-min-touch-target);
  margin-bottom: var(--space-sm);
  padding: var(--space-xs);
  border-radius: var(--radius-md);
  font: var(--font-body-bold);
  font-variant-numeric: tabular-nums;
}

.moderated-question__body {
  flex: 1;
  min-width: 0;
}

.moderated-question__text {
  margin-bottom: 2px;
  white-space: pre-line;
}

.moderated-question[data-state='answered'] .moderated-question__text {
  color: var(--color-muted-text);
}

.moderated-question__actions {
  display: flex;
  flex-wrap: wrap;
  margin-inline-start: auto;
  color: var(--color-muted-text);
}
