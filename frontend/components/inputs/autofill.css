/* A browser shows a saved login before it tells the page, so only CSS can clear the label in time. */
[data-label='empty']:has(:autofill):not(:focus-within) [data-label='resting'] {
  opacity: 0;
}
