.poll-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  padding-block: var(--space-md);
  border-bottom: var(--hairline);
}

.poll-row:last-child {
  border-bottom: 0;
}

.poll-row[data-offered='true'] {
  padding: var(--space-lg);
  border: 0;
  border-radius: var(--radius-lg);
  background: var(--color-accent-tint);
}

.poll-row__question {
  font: var(--font-body-bold);
}

.run-controls {
  display: grid;
  justify-items: start;
  gap: var(--space-md);
  margin-bottom: var(--space-xs);
}

.run-controls .countdown {
  width: 100%;
  margin: 0;
}

.card .word-cloud {
  height: 240px;
}

.answer-list {
  display: grid;
  max-height: 340px;
  overflow-y: auto;
}

.answer-list li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  border-top: var(--hairline);
}

.answer-list li > div {
  flex: 1;
  padding-block: var(--space-sm);
  white-space: pre-line;
}

.answer-list li[data-hidden='true'],
.answer-list .icon-button {
  color: var(--color-muted-text);
}
