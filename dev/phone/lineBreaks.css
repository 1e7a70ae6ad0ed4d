/* react-native-web ignores `lineBreakStrategyIOS`, with which an iPhone keeps Korean words whole. */
:lang(ko) {
  word-break: keep-all;
}
