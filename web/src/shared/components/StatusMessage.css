.status-message {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  max-width: var(--size-max-form-width);
  margin: auto;
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;
  text-wrap: balance;
}

.status-message__icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: var(--space-sm);
  border-radius: 50%;
}

.status-message__actions {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  margin-top: var(--space-md);
}
