html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no scroll bar and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Quick taps neither zoom the page nor select text. */
[data-testid='tap-area'] {
  touch-action: none;
  user-select: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top, env(safe-area-inset-top)) !important;
  padding-bottom: var(--inset-bottom, env(safe-area-inset-bottom)) !important;
}
