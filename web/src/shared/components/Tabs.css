.tabs {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  overflow-wrap: normal;
  border-bottom: var(--hairline);
}

.tabs__tab {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--size-min-touch-target);
  min-height: 46px;
  margin-bottom: -1px;
  padding: var(--space-xs) var(--space-sm);
  border-bottom: 2px solid transparent;
  outline-offset: -2px;
  color: var(--color-muted-text);
  font-weight: 600;
  transition:
    color var(--duration-transition),
    border-color var(--duration-transition);
}

.tabs__tab:active {
  background: var(--color-surface);
}

@media (hover: hover) {
  .tabs__tab:hover {
    color: var(--color-text);
  }
}

.tabs__tab[aria-selected='true'] {
  border-color: var(--color-accent);
  color: var(--color-text);
}

.tabs__badge {
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--color-accent);
}

.tab-panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  outline-offset: -2px;
}
