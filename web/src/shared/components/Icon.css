.icon {
  flex: none;
  fill: currentColor;
}
