const ask = (event: Event) => event.preventDefault();

/** Has the browser ask before the tab is closed or reloaded. */
export function guardClosing(isGuarded: boolean): void {
  if (isGuarded) addEventListener('beforeunload', ask);
  else removeEventListener('beforeunload', ask);
}
