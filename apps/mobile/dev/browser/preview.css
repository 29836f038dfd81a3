/* react-native-web ignores Switch's thumbColor while the switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A native SVG view has flexShrink 0, but the DOM element has 1. */
svg {
  flex-shrink: 0;
}
