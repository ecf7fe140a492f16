html,
body,
#root {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}

/* A finger selects no text and shows no scrollbars. */
#root {
  display: flex;
  user-select: none;
}

* {
  scrollbar-width: none;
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
