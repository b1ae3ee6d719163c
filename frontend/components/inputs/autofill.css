/* A browser shows a saved login before it tells the page, so only CSS can raise the label in time. */
[data-label='raised']:has(+ * :autofill) {
  opacity: 1 !important;
}

[data-label='resting']:has(+ * :autofill) {
  opacity: 0 !important;
}
