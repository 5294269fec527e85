.narrow-page:has(.legal-document) {
  --column-width: var(--size-max-content-width);
}

.legal-document {
  display: grid;
  gap: var(--space-xxl);
  font-size: 1rem;
  line-height: 1.6;
  hyphens: auto;
}

.legal-document h1 {
  /* Fits "Nutzungsbedingungen" on the narrowest phone. */
  font-size: min(1.75rem, 7.5vw);
}

.legal-document__introduction {
  color: var(--color-muted-text);
  font-size: 1.0625rem;
}

.legal-document section {
  display: grid;
  gap: var(--space-md);
  justify-items: start;
  padding-top: var(--space-xxl);
  border-top: var(--hairline);
}
