.countdown {
  display: flex;
  align-items: center;
  gap: 0.6em;
  margin-bottom: 0.9em;
  color: var(--color-accent);
  font-size: 0.87em;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.countdown[data-urgent='true'],
.countdown[data-urgent='true'] .progress-track {
  color: var(--color-danger);
}
