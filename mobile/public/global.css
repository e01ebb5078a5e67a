/* Inter's variable font, cut down to Latin and these weights: half the bytes of three fixed ones. */
@font-face {
  font-family: Inter;
  font-weight: 400 800;
  font-display: swap;
  src: url(/fonts/inter.woff2) format('woff2');
}

/* Arial, stretched to Inter's widths, so that lines break alike before and after Inter arrives. */
@font-face {
  font-family: 'Inter Fallback';
  font-weight: 400;
  src: local('Arial'), local('Liberation Sans'), local('Roboto');
  size-adjust: 106.7%;
}
@font-face {
  font-family: 'Inter Fallback';
  font-weight: 600;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('Roboto Bold');
  size-adjust: 100.9%;
}
@font-face {
  font-family: 'Inter Fallback';
  font-weight: 800;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('Roboto Bold');
  size-adjust: 103%;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  font-family: Inter, 'Inter Fallback', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* Drawn inside the control, where no scrolling parent can clip it. The app sets --focus. */
:focus-visible {
  outline: 2px solid var(--focus, Highlight) !important;
  outline-offset: -2px;
}
/* A text field's box draws its own ring. */
:is([tabindex='-1'], input[dir], textarea[dir]):focus-visible {
  outline: none !important;
}
/* A switch is too small to hold its ring. */
[data-toggle] > :focus-visible {
  outline-offset: 3px;
  border-radius: 14px;
}
/* Its track fills the control and holds the thumb, as phones draw it. */
[data-toggle] > :first-child {
  height: 100% !important;
  border-radius: 14px !important;
}
[data-toggle] > :nth-child(2) {
  scale: 0.8;
  box-shadow: none !important;
}

textarea {
  field-sizing: content;
}

/* A scroller inside a pager resets touch-action, and the browser would then cancel sideways swipes. */
[data-pager] * {
  touch-action: pan-y pinch-zoom;
}
