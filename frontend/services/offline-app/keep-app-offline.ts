/** An installed app already has its code on the phone. */
export const keepAppOffline = (): Promise<void> => Promise.resolve();
