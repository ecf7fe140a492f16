html,
body,
#root {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}

/* A touch does not select text. */
#root {
  display: flex;
  user-select: none;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #9a9ca3 transparent;
}

/* Like Android's font scale. react-native-web gives each field and each outermost Text a `dir`. */
.large-text [dir='auto']:not([dir='auto'] *) {
  zoom: 1.3;
}

/* Android draws no focus outline on a text field. */
input,
textarea {
  outline: none;
}

/* Keys that swing the arm aren't keyboard navigation, so they bring no focus ring. */
.steering :focus-visible {
  outline: none;
}
