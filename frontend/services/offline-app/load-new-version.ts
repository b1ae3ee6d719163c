/** An installed app is updated through its store. */
export const loadNewVersion: (() => Promise<void>) | null = null;
