.deletion-consequences li {
  display: flex;
  gap: var(--space-md);
}

.deletion-consequences .icon {
  color: var(--color-danger);
}
