@font-face {
  font-family: 'Onest-Regular';
  src: url('../assets/fonts/Onest-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Onest-SemiBold';
  src: url('../assets/fonts/Onest-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Onest-Bold';
  src: url('../assets/fonts/Onest-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'JetBrainsMono-SemiBold';
  src: url('../assets/fonts/JetBrainsMono-SemiBold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* The field's border shows focus. */
input,
textarea {
  outline: none;
}

/* Reaches a contrast of 3:1 on the backgrounds of both themes. */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid #15915f;
  outline-offset: 2px;
}

/* Focused only by script, as the container of a sheet is. */
[tabindex='-1'] {
  outline: none;
}

/* Shown until the app has loaded. */
html {
  background: #eef2f0;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #121614;
  }
}

/* A mouse cannot swipe, so rows of chips and photos keep the scroll bar that a phone hides. */
@media (pointer: fine) {
  :root body div {
    scrollbar-width: thin;
    scrollbar-color: #7d868180 transparent;
  }
}
