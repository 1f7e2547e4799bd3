/* Makes the browser's text and inputs look and grow like a phone's. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
