/**
 * Raise it with any release whose hour rules, punch rules or answers an installed app would get
 * wrong. An app that hears a higher one asks to be updated.
 */
export const RULES_VERSION = 2;

/** On every answer of the API, which also tells it from a captive portal's. */
export const RULES_VERSION_HEADER = 'x-rules-version';
