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
