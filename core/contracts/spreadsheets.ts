export const spreadsheetFormats = ['csv', 'xlsx'] as const;

export type SpreadsheetFormat = (typeof spreadsheetFormats)[number];
