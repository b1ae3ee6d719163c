/** A phone gives an app no say in being closed. */
export const guardClosing: (isGuarded: boolean) => void = () => undefined;
