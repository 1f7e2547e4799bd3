/* Makes the browser's text and inputs look and grow like a phone's. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
  scrollbar-width: none;
}

button {
  text-align: start;
}

/* A phone mirrors left alignment with the layout. */
.text-left:not(.text-center) {
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

/* On a phone, text in a row shrinks only if its style says so, and wraps at its parent's width. */
:where(.text-left) {
  flex-shrink: 0;
  max-width: 100%;
}

input,
textarea {
  outline: none;
  direction: inherit;
  unicode-bidi: plaintext;
}

textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout, as on a phone, so that its list keeps its position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
