.slide-image {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.slide-image--failed {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  text-align: center;
}
