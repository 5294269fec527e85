/* Android's system font, which react-native-web's font stack uses where it is available. */
@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';
@import '@fontsource/roboto/latin-800.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text field, and its scroll bars take no space. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
