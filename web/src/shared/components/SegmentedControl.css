.segmented-control {
  display: flex;
  flex-wrap: wrap;
}

.segmented-control label {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: var(--size-min-touch-target);
  min-height: var(--size-min-touch-target);
}

.segmented-control span {
  padding: 7px var(--space-md);
  border-radius: var(--radius-pill);
  color: var(--color-muted-text);
  font: var(--font-caption-bold);
  transition: background-color var(--duration-transition);
}

.segmented-control :checked + span {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.segmented-control :focus-visible + span {
  outline: 2px solid var(--color-accent);
}
