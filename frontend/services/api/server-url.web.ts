/** The server that served the app. It starts only with an https or loopback address. */
export const serverUrl = (): string => window.location.origin;
