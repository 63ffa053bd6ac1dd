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

/*
 * A phone keeps the layout of a covered screen. React Navigation's web stack
 * sets `display: none`, which reports a size of 0 for each row of a virtualized
 * list, and the list then renders the wrong rows for its scroll offset.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
