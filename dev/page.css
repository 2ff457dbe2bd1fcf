@font-face {
  font-family: Fredoka-Regular;
  src: url('../assets/fonts/Fredoka-Regular.ttf');
}

@font-face {
  font-family: Fredoka-Medium;
  src: url('../assets/fonts/Fredoka-Medium.ttf');
}

@font-face {
  font-family: Fredoka-SemiBold;
  src: url('../assets/fonts/Fredoka-SemiBold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1b1550;
}

#app {
  display: flex;
}

input:focus {
  outline: 2px solid #6f52f0;
  outline-offset: 1px;
}

:focus:not(input) {
  outline: none;
}

/*
 * Two rings, so that focus shows on cards and on scenery alike. A math field
 * wears them for the unseen input that types into it. Without a field, the
 * button that Enter presses does.
 */
[data-keyboard] :focus:not(input, [role='heading']),
[data-keyboard] input[inputmode='none']:focus ~ * [data-testid='math-field'],
[data-keyboard]
  input[inputmode='none']:focus
  ~ :not(:has([data-testid='math-field']))
  [data-testid='main-action']
  button {
  outline: 2px solid #fff;
  box-shadow: 0 0 0 4px #5234d2;
}

#announcements {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  contain: strict;
  clip-path: inset(50%);
}
