.social-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: var(--space-xs);
  margin-inline: calc(-1 * var(--space-md));
}

.social-links a {
  display: flex;
  flex: 1;
  min-width: max-content;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: var(--space-xs) 0;
  border-radius: var(--radius-md);
  color: var(--color-muted-text);
  font: var(--font-label);
  font-weight: 500;
  text-decoration: none;
}

.social-links .icon {
  box-sizing: content-box;
  padding: var(--space-md);
  border-radius: 50%;
  background: var(--color-surface);
  color: var(--color-text);
}

.social-links a:is(:hover, :active) .icon {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}
