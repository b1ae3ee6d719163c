export const languages = ['pt', 'en'] as const;

export type Language = (typeof languages)[number];

/** Reads a language tag. Anything but English gets Portuguese. */
export const languageOf = (tag: string | null | undefined): Language =>
  tag?.toLowerCase().startsWith('en') ? 'en' : 'pt';
