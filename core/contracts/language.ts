export const languages = ['pt', 'en'] as const;

export type Language = (typeof languages)[number];

/** Reads a language tag or an `Accept-Language` header. Anything but English gets Portuguese. */
export const languageOf = (tag: string | null | undefined): Language =>
  tag?.toLowerCase().startsWith('en') ? 'en' : 'pt';
