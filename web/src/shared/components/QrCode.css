.qr-code {
  display: block;
  width: 100%;
  border-radius: 5%;
  background: var(--color-white);
  fill: var(--color-black);
  shape-rendering: crispEdges;
}
