.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius-md);
  font: var(--font-caption-bold);
}

.banner--full-width {
  padding: var(--space-sm) var(--space-lg);
  border-radius: 0;
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  padding: var(--space-xs) 10px;
  border-radius: var(--radius-pill);
  font: var(--font-label);
  font-variant-numeric: tabular-nums;
}

.pill--dot::before {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
  content: '';
}
