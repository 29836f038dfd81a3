/* react-native-web ignores Switch's thumbColor while the switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
