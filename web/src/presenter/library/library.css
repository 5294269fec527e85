.drop-zone {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-xl);
  border: 2px dashed var(--color-line);
  border-radius: var(--radius-lg);
  transition:
    background-color var(--duration-transition),
    border-color var(--duration-transition);
}

.drop-zone[data-dragging='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
}

.drop-zone__icon {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
}

.library-filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}

.library-filters .field__control {
  width: 280px;
  min-height: var(--size-min-touch-target);
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-pill);
}

.import-progress {
  display: grid;
  gap: var(--space-sm);
  width: min(100%, var(--size-max-form-width));
}

.import-failure {
  display: grid;
  justify-items: start;
  gap: var(--space-xs);
  margin-bottom: var(--space-xs);
}

@media (max-width: 640px) {
  .drop-zone .button,
  .library-filters .field__control {
    width: 100%;
  }
}
