/** As a one-time code, the field is neither filled with the admin's password nor saved as it. */
export const PIN_INPUT = {
  optional: true,
  inputMode: 'numeric',
  maxLength: 8,
  autoComplete: 'one-time-code',
} as const;
