.result-tabs .tab-panel {
  padding-top: var(--space-lg);
  overflow-x: auto;
}

.engagement-table {
  min-width: 640px;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

.engagement-table :is(th, td) {
  padding: var(--space-md) var(--space-lg) var(--space-md) 0;
  border-bottom: var(--hairline);
  text-align: start;
  white-space: nowrap;
}

.engagement-table__time {
  width: 36%;
}

.engagement-table__time div {
  display: grid;
  grid-template-columns: 3.8em 1fr;
  align-items: center;
}

@media (max-width: 480px) {
  .result-tabs .tabs {
    margin-inline: calc(-1 * var(--space-lg));
  }

  .result-tabs .tabs__tab {
    padding-inline: var(--space-xs);
    font: var(--font-caption-bold);
  }
}
