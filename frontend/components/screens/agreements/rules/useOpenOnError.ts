import { useState } from 'react';

/** Whether some fields are in view. An error opens them, and mending it does not close them. */
export function useOpenOnError(hasError: boolean, atFirst = false) {
  const [open, setOpen] = useState(atFirst);
  if (hasError && !open) setOpen(true);
  return { open, onToggle: () => setOpen(!open) };
}
