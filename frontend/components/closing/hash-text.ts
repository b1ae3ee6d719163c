/** A hash in groups of eight, so that it can wrap and be compared by eye. */
export const inGroups = (hash: string) => hash.replace(/.{8}(?!$)/g, '$& ');
