/* On the phone, `left` and `right` text alignment follow the layout direction. */
html[dir='rtl'] .text-left {
  text-align: right;
}
html[dir='rtl'] .text-right {
  text-align: left;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}
