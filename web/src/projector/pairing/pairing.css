.pairing {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 1.3em;
  width: 50em;
  margin: auto;
  text-align: center;
}

.pairing img {
  width: 3em;
  height: 3em;
}

.pairing h1 {
  font-size: 2.4em;
}

.pairing__code {
  display: grid;
  place-items: center;
  width: 36em;
  height: 10em;
  padding: 0 2em;
  border-radius: 1em;
  background: var(--color-surface);
}

.pairing__code strong {
  font-size: 6.2em;
}

.pairing__code .spinner {
  color: var(--color-muted-text);
  font-size: 2.5em;
}

.pairing__code p {
  color: var(--color-warning);
  font-size: 1.3em;
}

.pairing__steps {
  display: grid;
  grid-template-columns: repeat(3, 13em);
  gap: 1.2em;
  margin-top: 0.6em;
  color: var(--color-muted-text);
  font-size: 1.1em;
  text-wrap: balance;
}

.pairing__steps span {
  display: grid;
  place-items: center;
  width: 1.9em;
  height: 1.9em;
  margin: 0 auto 0.5em;
  border-radius: 50%;
  font-weight: 700;
}
